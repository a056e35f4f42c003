import { escapeHtml } from '../../utils/html';

/** Escapes `text`. A line can break after the slash in a combined drug's name, but not within "5 mg". */
export const renderUserText = text =>
  escapeHtml(text)
    .replace(/\p{L}{4}\//gu, '$&<wbr>')
    .replace(
      /\d[\d.,]{0,8} \p{L}{1,6}(?!\p{L})/gu,
      '<span class="amount">$&</span>',
    );

/** Android applies the `@page` margin, and iOS the equal padding of `pdfGenerator`. */
export const renderDocument = ({ title, styles, body }) => `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${title}</title>
    <style>
      @page { margin: 36pt; }
      * { margin: 0; box-sizing: border-box; }
      body {
        max-width: 540pt;
        margin: 0 auto;
        color: #000000;
        font: 15pt/1.25 Helvetica, Roboto, Arial, sans-serif;
        overflow-wrap: break-word;
      }
      h2 { break-after: avoid; }
      .amount { white-space: nowrap; }
      ${styles}
    </style>
  </head>
  <body>${body}</body>
</html>`;
