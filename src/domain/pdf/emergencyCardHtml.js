import { displayName } from '../../../app.json';
import { formatDateWithYear } from '../../utils/dates';
import { EMERGENCY_CARD_STYLES } from './emergencyCardStyles';
import { renderDocument, renderUserText } from './markup';

const TITLE = 'Emergency medical information';

const renderEntry = ({ text, detail }) => `
  <p class="entry">
    <b>${renderUserText(text)}</b>
    ${detail ? `<span class="detail">${renderUserText(detail)}</span>` : ''}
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
      <h1>${renderUserText(name)}</h1>
      ${birthText ? `<p>${birthText}</p>` : ''}
      <p class="date">Printed from ${displayName} on ${formatDateWithYear(currentDate)}</p>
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
  return renderDocument({
    title: TITLE,
    styles: EMERGENCY_CARD_STYLES,
    body: `
    <main>${cardHtml}</main>
    <aside>
      <p class="instructions">For a wallet: cut along the dashed line, then fold.</p>
      <div class="wallet">${cardHtml}</div>
    </aside>`,
  });
};
