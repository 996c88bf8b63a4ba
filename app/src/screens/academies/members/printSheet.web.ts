import type { JoinSheet } from './printSheet';

const SVG = 'http://www.w3.org/2000/svg';
const SHEET_ID = 'join-sheet';
const PRINT_ONLY = `
  #${SHEET_ID} { display: none; text-align: center; font: 16pt Inter_400Regular, system-ui, sans-serif; }
  #${SHEET_ID} h1 { font: 36pt Montserrat_800ExtraBold, system-ui, sans-serif; }
  #${SHEET_ID} svg { width: 12cm; margin: 1cm; }
  @media print { body > * { display: none !important; } body > #${SHEET_ID} { display: block !important; } }`;

/** Prints the sheet in place of the app. Its texts are set as text, never as markup. */
export function printSheet({ academy, heading, steps, code }: JoinSheet): void {
  const text = (tag: string, textContent: string) =>
    Object.assign(document.createElement(tag), { textContent, dir: 'auto' });
  const picture = document.createElementNS(SVG, 'svg');
  picture.setAttribute('viewBox', `0 0 ${code.size} ${code.size}`);
  picture.appendChild(document.createElementNS(SVG, 'path')).setAttribute('d', code.path);

  const sheet = Object.assign(document.createElement('div'), { id: SHEET_ID });
  sheet.append(
    text('style', PRINT_ONLY),
    text('h1', academy),
    text('h2', heading),
    picture,
    text('p', steps),
    text('small', code.url),
  );
  document.getElementById(SHEET_ID)?.remove();
  document.body.append(sheet);
  window.addEventListener('afterprint', () => sheet.remove(), { once: true });
  window.print();
}
