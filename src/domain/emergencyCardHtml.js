import { displayName } from '../../app.json';
import { EMERGENCY_CARD_STYLES } from '../constants/emergencyCardStyles';
import { formatLocalDate } from '../utils/dates';
import { escapeHtml } from '../utils/html';

const TITLE = 'Emergency medical information';

/** A line can break after the slash in a combined drug's name, but not within "5 mg". */
const renderText = text =>
  escapeHtml(text)
    .replace(/\p{L}{4}\//gu, '$&<wbr>')
    .replace(
      /\d[\d.,]{0,8} \p{L}{1,6}(?!\p{L})/gu,
      '<span class="amount">$&</span>',
    );

const renderEntry = ({ text, detail }) => `
  <p class="entry">
    <b>${renderText(text)}</b>
    ${detail ? `<span class="detail">${renderText(detail)}</span>` : ''}
  </p>`;

const renderSection = ({ key, title, entries }) => `
  <section class="${key}">
    <h2>${title}</h2>
    <div>${entries.map(renderEntry).join('')}</div>
  </section>`;

// The count tells the reader of the first page that the list continues.
const renderMedications = ({ key, title, entries }) =>
  renderSection({
    key,
    title: entries.length > 1 ? `${title} (${entries.length} listed)` : title,
    entries,
  });

// The medications come last, because their list can continue on another page.
const renderCard = ({ name, birthText, sections }, currentDate) => `
  <div class="panel personal">
    <header>
      <p class="title">${TITLE}</p>
      <h1>${escapeHtml(name)}</h1>
      ${birthText ? `<p>${birthText}</p>` : ''}
      <p class="date">Printed from ${displayName} on ${formatLocalDate(currentDate, 'MMMM d, yyyy')}</p>
    </header>
    ${sections
      .filter(({ key }) => key !== 'medications')
      .map(renderSection)
      .join('')}
  </div>
  <div class="panel">
    ${renderMedications(sections.find(({ key }) => key === 'medications'))}
  </div>`;

/**
 * Returns the HTML of a sheet for the refrigerator, followed by a small copy for
 * a wallet. `content` comes from `createCardContent`.
 */
export const createEmergencyCardHtml = (content, currentDate) => {
  const cardHtml = renderCard(content, currentDate);
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${TITLE}</title>
    <style>${EMERGENCY_CARD_STYLES}</style>
  </head>
  <body>
    <main>${cardHtml}</main>
    <aside>
      <p class="instructions">For a wallet: cut along the dashed line, then fold.</p>
      <div class="wallet">${cardHtml}</div>
    </aside>
  </body>
</html>`;
};
