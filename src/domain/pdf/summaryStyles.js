import { LIGHT_COLORS as colors } from '../../constants/theme';

/**
 * Android prints with Chromium and iOS with WebKit. WebKit splits table rows
 * across pages, so rows are blocks. It prints no backgrounds, so only borders
 * and SVG carry color.
 */
export const SUMMARY_STYLES = `
header { display: flex; align-items: center; gap: 14pt; }
header svg { flex: none; width: 48pt; height: 48pt; }
h1 { font-size: 23pt; }
h2 { margin: 12pt 0 3pt; font-size: 18pt; }
h2 span { font-size: 15pt; font-weight: normal; }
.detail { font-size: 13pt; }
.row { padding: 3pt 0; break-inside: avoid; }
.identity { margin-top: 10pt; white-space: pre-line; }

.statistics {
  display: flex;
  justify-content: space-between;
  margin-top: 10pt;
  padding: 6pt 16pt;
  border: 1.5pt solid ${colors.primary};
  border-radius: 12pt;
}
.statistics dd { font-size: 18pt; font-weight: bold; }

.domain { display: flex; align-items: center; }
.domain-name { flex: none; width: 160pt; }
.domain-bar { flex: 1; min-width: 0; height: 14px; overflow: visible; }
.domain-score { flex: none; width: 40pt; text-align: right; }

.notice {
  margin-top: 8pt;
  padding-left: 10pt;
  border-left: 3pt solid ${colors.outline};
  break-inside: avoid;
}

.medication { padding: 5pt 0; border-top: 0.75pt solid ${colors.outline}; }
.medication-notes { font-style: italic; white-space: pre-wrap; }
`;
