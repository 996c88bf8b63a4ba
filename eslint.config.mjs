import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

const notInHermes = 'Hermes, the engine on phones, does not have this.';

/** Each folder, and the folders that import it and so may not be imported by it. */
const LAYERS = {
  'app/src/api': ['store', 'hooks', 'components', 'screens'],
  'app/src/store': ['screens'],
  'app/src/hooks': ['screens'],
  'app/src/components': ['navigation', 'screens'],
  'app/src/screens/progress': ['meetups'],
  'server/src/athletes': ['progress', 'profiles'],
};

const layerRules = Object.entries(LAYERS).map(([folder, above]) => {
  const pattern = {
    regex: `^(@/(screens/)?|(\\.\\./)+)(${above.join('|')})(/|$)`,
    message: `Imports run towards ${folder}, not from it: see docs/architecture.md.`,
  };
  return { files: [`${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] } };
});

export default defineConfig([
  { ignores: ['dist', 'app/src/generated', 'data', '**/.expo', 'app/ios', 'app/android'] },
  expo,
  ...layerRules,
  {
    // The compiler and the test runners resolve every import; these rules would only repeat that, slowly.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A schema and its type share a name; the compiler catches real redeclarations.
    rules: { '@typescript-eslint/no-redeclare': 'off', '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['app/src/**', 'domain/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: notInHermes },
        { name: 'Iterator', message: notInHermes },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property, message: notInHermes })),
        ...['Segmenter', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Locale', 'supportedValuesOf'].map(
          (property) => ({ object: 'Intl', property, message: notInHermes }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: notInHermes },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: `Iterator helpers: ${notInHermes}`,
        },
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Text belongs in the translation files.' },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: 'Import each function by its path, to keep the first load small.' }],
          patterns: [
            {
              group: ['@jiu-jitsu/domain/schemas/*'],
              allowTypeImports: true,
              message: 'The app takes only types from the schemas.',
            },
          ],
        },
      ],
    },
  },
]);
