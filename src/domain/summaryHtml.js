import { displayName } from '../../app.json';
import { LOGO_MARKUP } from '../constants/logoMarkup';
import {
  DOMAINS,
  MAX_DOMAIN_SCORE,
  NOT_PLAYED_LABEL,
  WINDOW_DAY_COUNT,
} from '../constants/progress';
import { SUMMARY_STYLES } from '../constants/summaryStyles';
import { MEDICAL_STATEMENT, SCORE_NOTE } from '../constants/text';
import { LIGHT_COLORS } from '../constants/theme';
import { formatLocalDate } from '../utils/dates';
import { escapeHtml } from '../utils/html';
import { formatTime } from '../utils/times';
import { formatStreak } from './streak';

const TITLE = `${displayName} progress summary`;

const formatDate = localDate => formatLocalDate(localDate, 'MMMM d, yyyy');

const renderHeader = ({ startDate, endDate }) => `
  <header>
    ${LOGO_MARKUP}
    <div>
      <h1>${TITLE}</h1>
      <p>${formatDate(startDate)} to ${formatDate(endDate)}</p>
    </div>
  </header>`;

const renderStatistics = ({ sessionCount, playedDates, streak }) => `
  <dl class="statistics">
    <div><dt>Sessions</dt><dd>${sessionCount}</dd></div>
    <div><dt>Days played</dt><dd>${playedDates.length} of ${WINDOW_DAY_COUNT}</dd></div>
    <div><dt>Streak</dt><dd>${formatStreak(streak)}</dd></div>
  </dl>`;

const renderScore = (score, color) => `
  <svg class="domain-bar" aria-hidden="true">
    <rect width="100%" height="100%" rx="5" fill="none" stroke="${color}"/>
    <rect width="${score}%" height="100%" rx="5" fill="${color}"/>
  </svg>
  <b class="domain-score">${score}</b>`;

const renderDomain = ({ domainId, score }) => {
  const { name, accent } = DOMAINS[domainId];
  return `
    <div class="domain">
      <b class="domain-name">${name}</b>
      ${score === null ? NOT_PLAYED_LABEL : renderScore(score, LIGHT_COLORS[accent])}
    </div>`;
};

const renderDescribedDomain = domainScore => `
  ${renderDomain(domainScore)}
  <p class="domain-description">${DOMAINS[domainScore.domainId].description}</p>`;

// The statement stays on the page of the scores, however many medications follow.
const renderDomainScores = (domainScores, { hasDescriptions }) => `
  <h2>Game scores <span>(average accuracy, out of ${MAX_DOMAIN_SCORE})</span></h2>
  ${domainScores.map(hasDescriptions ? renderDescribedDomain : renderDomain).join('')}
  <div class="notice">
    <p>${SCORE_NOTE}</p>
    <p>${MEDICAL_STATEMENT}</p>
  </div>`;

const renderMedication = ({ name, dose, times, notes }) => `
  <div class="medication">
    <div class="medication-line">
      <b class="medication-name">${escapeHtml(name)}</b>
      <span class="medication-dose">${escapeHtml(dose)}</span>
      <span class="medication-times">${times.map(formatTime).join(', ')}</span>
    </div>
    <p class="medication-notes">${escapeHtml(notes)}</p>
  </div>`;

const renderMedications = medications => `
  <h2>Medications <span>(${medications.length || 'none'} saved in the app)</span></h2>
  ${medications.map(renderMedication).join('')}`;

/**
 * Returns the PDF summary as a self-contained HTML document. `progress` comes
 * from `loadProgress`. `medications` is `null` to omit that section. It takes
 * the space of the domain descriptions, so that a short list fits on one page.
 */
export const createSummaryHtml = ({ progress, medications }) => `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${TITLE}</title>
    <style>${SUMMARY_STYLES}</style>
  </head>
  <body>
    ${renderHeader(progress.dateWindow)}
    ${renderStatistics(progress)}
    ${renderDomainScores(progress.domainScores, { hasDescriptions: !medications })}
    ${medications ? renderMedications(medications) : ''}
  </body>
</html>`;
