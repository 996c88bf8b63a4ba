import { COMMANDS } from './commands';

const SETTINGS = {
  PORT: 'The port to serve on (8000).',
  HOST: 'The address to serve on (127.0.0.1).',
  DATA_DIR: 'The folder of the embedded database (data).',
  DATABASE_URL: 'Use this PostgreSQL, and not the embedded database.',
  SMTP_URL: 'Send mail through this server. Without it, sign-in codes are printed.',
  MAIL_FROM: 'The sender of that mail.',
  PUBLIC_URL: 'The address in mailed links. Without it, only sign-in codes are mailed.',
  CONTACT_EMAIL: 'Where users can write to you. The privacy notice shows it.',
  TERMS_URL: 'A page with your own terms, which the privacy notice links to.',
  TRUST_PROXY: 'How many proxies stand in front, or their addresses (none).',
  NODE_ENV: 'With production, the server refuses to start without SMTP_URL.',
};

export function usageOf(name: string): string {
  const { argument, options = [] } = COMMANDS[name] ?? {};
  return [name, argument, ...options.map((option) => `[--${option} N]`)].filter(Boolean).join(' ');
}

const line = (term: string, text: string) => `  ${term.padEnd(22)}${text}`;

export const HELP = [
  'Usage: jiu-jitsu-social [command]',
  '',
  'Commands:',
  ...Object.entries(COMMANDS).map(([name, { summary }]) => line(usageOf(name), summary)),
  line('--help, --version', 'Print this page, or the version.'),
  '',
  'Settings, from the environment:',
  ...Object.entries(SETTINGS).map(([name, text]) => line(name, text)),
  '',
  'The embedded database takes one process at a time: stop the server before any other command.',
].join('\n');
