import { LIGHT_COLORS as colors } from '../../constants/theme';

/**
 * The style sheet of the emergency card's PDF. Rows are blocks, because WebKit
 * splits table rows across pages. WebKit also prints 1/15 larger than Chromium,
 * which makes a wallet panel of 228 pt as wide as a credit card.
 */
export const EMERGENCY_CARD_STYLES = `
h1 { font-size: 2em; }
h2, .title { color: ${colors.danger}; font-size: 1em; font-weight: bold; }
section { margin-top: 0.6em; }
.entry { break-inside: avoid; }
.entry b { white-space: pre-line; }

main header { padding: 10pt 14pt; border: 4pt solid ${colors.danger}; border-radius: 12pt; }
main .title { font-size: 18pt; }
main .date { margin-top: 4pt; font-size: 12pt; }
main .entry { display: flex; flex-wrap: wrap; column-gap: 14pt; padding: 2.5pt 0; }
main .entry b { flex: none; min-width: 44%; max-width: 100%; }
main .detail { flex: 1 1 34%; min-width: 0; }
main .allergies b { font-size: 18pt; line-height: 1.1; }
main .personal section { display: flex; margin-top: 4pt; padding-bottom: 4pt; }
main .personal section + section { padding-top: 4pt; margin-top: 0; border-top: 0.5pt solid ${colors.outline}; }
main .personal h2 { flex: none; width: 160pt; padding-top: 2.5pt; }
main .personal div { flex: 1; min-width: 0; }
main .medications h2 { border-bottom: 1.5pt solid ${colors.danger}; }
main .medications .entry + .entry { border-top: 0.5pt solid ${colors.outline}; }

aside { break-before: page; }
.instructions { margin-bottom: 6pt; font-size: 12pt; }
.wallet { display: flex; width: 456pt; border: 1pt dashed; font-size: 9pt; }
.wallet h1 { font-size: 13pt; }
.wallet .panel { width: 50%; padding: 8pt; }
.wallet .panel + .panel { border-left: 0.5pt solid ${colors.outline}; }
.wallet .medications { margin-top: 0; }
.wallet .entry + .entry { margin-top: 1pt; }
.wallet .detail { display: inline-block; max-width: 100%; }
`;
