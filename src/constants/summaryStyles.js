import { LIGHT_COLORS as colors } from './theme';

/**
 * The style sheet of the PDF summary. Android prints it with Chromium and iOS
 * with WebKit, which differ in three ways:
 * - Android applies the `@page` margin, and iOS `pdfGenerator`'s equal padding.
 * - WebKit splits table rows across pages, so rows are blocks.
 * - iOS before 16.4 prints no backgrounds, so only borders and SVG carry color.
 */
export const SUMMARY_STYLES = `
@page { margin: 36pt; }
* { margin: 0; }
body {
  max-width: 540pt;
  margin: 0 auto;
  color: ${colors.foreground};
  font: 18pt/1.2 Helvetica, Roboto, Arial, sans-serif;
  overflow-wrap: break-word;
}

header { display: flex; align-items: center; gap: 14pt; }
header svg { flex: none; width: 54pt; height: 54pt; }
h1 { color: ${colors.primary}; font-size: 25pt; }
h2 { margin: 14pt 0 4pt; font-size: 20pt; break-after: avoid; }
h2 span { font-size: 18pt; font-weight: normal; }

.statistics {
  display: flex;
  justify-content: space-between;
  gap: 14pt;
  margin-top: 14pt;
  padding: 7pt 16pt;
  border: 1.5pt solid ${colors.primary};
  border-radius: 12pt;
}
.statistics dd { font-size: 20pt; font-weight: bold; }

.domain { display: flex; align-items: center; padding: 2pt 0; }
.domain-name { flex: none; width: 180pt; }
.domain-bar { flex: 1; min-width: 0; height: 18px; overflow: visible; }
.domain-score { flex: none; width: 44pt; text-align: right; }
.domain-description { margin-bottom: 7pt; color: ${colors['foreground-muted']}; }

.notice {
  margin-top: 10pt;
  padding-left: 12pt;
  border-left: 3pt solid ${colors.outline};
  color: ${colors['foreground-muted']};
}
.notice p + p { margin-top: 5pt; }

.medication {
  padding: 4pt 0;
  border-top: 0.75pt solid ${colors.outline};
  break-inside: avoid;
}
.medication-line { display: flex; gap: 12pt; }
.medication-name { flex: 5; min-width: 0; }
.medication-dose { flex: 3; min-width: 0; }
.medication-times { flex: 5; min-width: 0; }
.medication-notes { color: ${colors['foreground-muted']}; white-space: pre-wrap; }
`;
