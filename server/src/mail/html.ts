import { isRightToLeft, type Language } from '@jiu-jitsu/domain/languages';
import escapeHtml from 'escape-html';

export const BUTTON_STYLE =
  'display:inline-block;padding:12px 20px;border:0;border-radius:14px;background:#6D4C41;color:#fff;font:inherit;font-weight:700;text-decoration:none';
export const MUTED_STYLE = 'color:#6D6D6D;font-size:13px';

/** A whole page in the app's look, for mail and for the pages that mail links to. `body` is HTML, already escaped. */
export function htmlPage(language: Language, title: string, body: string): string {
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${escapeHtml(title)}</title></head>
<body style="margin:0;background:#fff">
<main style="max-width:480px;margin:0 auto;padding:28px 20px;font:15px/1.5 Inter,system-ui,sans-serif;color:#1A1A1A">
<h1 style="font-size:18px;color:#6D4C41">${escapeHtml(title)}</h1>
${body}
</main>
</body>
</html>`;
}
