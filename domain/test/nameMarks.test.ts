import fc from 'fast-check';
import { expect, test } from 'vitest';

import { nameMarks } from '../src/nameMarks';

const bracketed = (name, query) =>
  nameMarks(name, query)
    .map(({ text, marked }) => (marked ? `[${text}]` : text))
    .join('');

test.each([
  ['conceicao jo', '[Jo]ão [Conceição]'],
  ['weis', 'Jonas [Weiß]'],
  ['li li', '[Li]a [Li]ma'],
  ['ode', "Niamh [O'De]a"],
  ['luz', 'Ana-[Luz] Ferrer'],
  ['quintnaa', 'Marcelo [Quintana]'],
  ['orl', 'Дмитрий [Орл]ов'],
  ['中太', '田[中太]郎'],
  ['김미', '[김민]준'],
  ['さと', '[サト]ウ ケン'],
  ['منص', 'أحمد [المنص]وري'],
  ['zz', 'Ana Prado'],
  ['', 'Ana Prado'],
])('%s marks %s', (query, marked) => {
  expect(bracketed(marked.replace(/[[\]]/g, ''), query)).toBe(marked);
});

test('the pieces always make up the name', () => {
  const text = fc.string({
    unit: fc.oneof(fc.constantFrom(..."aã o'-.田中김Дß"), fc.string({ unit: 'binary', maxLength: 1 })),
  });
  fc.assert(
    fc.property(text, fc.nat(9), (name, length) => {
      const pieces = nameMarks(name, name.slice(0, length));
      expect(pieces.map((piece) => piece.text).join('')).toBe(name.normalize('NFC'));
    }),
    { seed: 2027, numRuns: 1000 },
  );
});
