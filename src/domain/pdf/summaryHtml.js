import { displayName } from '../../../app.json';
import {
  DOMAINS,
  MAX_DOMAIN_SCORE,
  WINDOW_DAY_COUNT,
} from '../../constants/progress';
import {
  MEDICAL_STATEMENT,
  NOT_ENTERED_LABEL,
  SCORE_NOTE,
} from '../../constants/text';
import { LIGHT_COLORS } from '../../constants/theme';
import { formatDateWithYear } from '../../utils/dates';
import { escapeHtml } from '../../utils/html';
import { formatCount } from '../../utils/text';
import { formatDomainScore, formatLongestSpan } from '../progressTexts';
import { formatStreak } from '../streak';
import { LOGO_MARKUP } from './logoMarkup';
import { renderDocument, renderUserText } from './markup';
import { renderMedications } from './summaryMedications';
import { SUMMARY_STYLES } from './summaryStyles';

const TITLE = `${displayName} progress summary`;

const renderHeader = ({ startDate, endDate }) => `
  <header>
    ${LOGO_MARKUP}
    <div>
      <h1>${TITLE}</h1>
      <p>${formatDateWithYear(startDate)} to ${formatDateWithYear(endDate)}</p>
    </div>
  </header>`;

const renderIdentityLine = (label, text) =>
  `${label}: <b>${renderUserText(text || NOT_ENTERED_LABEL)}</b>`;

const renderIdentity = ({ name, allergies }) =>
  `<p class="identity">${renderIdentityLine('Name', name)}\n${renderIdentityLine('Allergies', allergies)}</p>`;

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

const renderDomain = (domain, gameNames) => {
  const { domainId, score, games } = domain;
  const { name, accent } = DOMAINS[domainId];
  const gameTexts = games.map(
    ({ gameId, playCount }) =>
      `${gameNames[gameId]} (${formatCount(playCount, 'play')})`,
  );
  return `
  <div class="row">
    <div class="domain">
      <b class="domain-name">${name}</b>
      ${score === null ? formatDomainScore(domain) : renderScore(score, LIGHT_COLORS[accent])}
    </div>
    <p class="detail">${escapeHtml(gameTexts.join(', '))}</p>
  </div>`;
};

const renderLongestSpans = (games, gameNames) => {
  const rows = games
    .filter(formatLongestSpan)
    .map(
      game =>
        `<p class="detail"><b>${gameNames[game.gameId]}.</b> ${formatLongestSpan(game)}</p>`,
    );
  return rows.length === 0
    ? ''
    : `<div class="row"><h2>Longest fully correct rounds</h2>${rows.join('')}</div>`;
};

/** Returns the HTML of what `loadSummary` resolves. The statement stays with the scores. */
export const createSummaryHtml = ({
  progress,
  gameNames,
  identity,
  medications,
}) =>
  renderDocument({
    title: TITLE,
    styles: SUMMARY_STYLES,
    body: `
    ${renderHeader(progress.dateWindow)}
    ${identity ? renderIdentity(identity) : ''}
    ${renderStatistics(progress)}
    <h2>Game scores <span>(average accuracy, out of ${MAX_DOMAIN_SCORE})</span></h2>
    ${progress.domains.map(domain => renderDomain(domain, gameNames)).join('')}
    ${renderLongestSpans(progress.games, gameNames)}
    <div class="notice detail">
      <p>${SCORE_NOTE}</p>
      <p>${MEDICAL_STATEMENT}</p>
    </div>
    ${medications ? renderMedications(medications, progress.dateWindow.endDate) : ''}`,
  });
