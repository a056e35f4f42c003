import { formatCount } from '../../utils/text';
import { formatMedicationName } from '../medications';
import { formatSchedule } from '../schedule';
import { formatDateRanges } from '../tickedDates';
import { renderUserText } from './markup';

const formatTickGroup = ({ formerName, dates }) =>
  `Checked off${formerName ? ` as ${formerName}` : ''} on ${formatCount(dates.length, 'day')}: ${formatDateRanges(dates)}.`;

const renderMedication = (medication, currentDate) => {
  const { notes, tickGroups } = medication;
  const tickText =
    tickGroups.map(formatTickGroup).join(' ') ||
    'Not checked off in this period.';
  return `
  <div class="row medication">
    <p><b>${renderUserText(formatMedicationName(medication))}</b></p>
    <p>${formatSchedule(medication, currentDate)}</p>
    <p class="detail medication-notes">${renderUserText(notes)}</p>
    <p class="detail">${renderUserText(tickText)}</p>
  </div>`;
};

/** The heading shares a block with the first row, so that it never ends a page. */
export const renderMedications = (medications, currentDate) => {
  const [firstRow, ...otherRows] = medications.map(medication =>
    renderMedication(medication, currentDate),
  );
  if (!firstRow) {
    return '<h2>Current medications <span>(none entered in the app)</span></h2>';
  }
  return `
  <div class="row">
    <h2>Current medications <span>(${medications.length} entered in the app)</span></h2>
    <p class="row detail">A dose that was not checked off may still have been taken.</p>
    ${firstRow}
  </div>
  ${otherRows.join('')}`;
};
