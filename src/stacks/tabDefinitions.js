import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons/faPuzzlePiece';
import { ROUTES } from '../constants/routes';

export const TABS = {
  [ROUTES.TODAY_TAB]: {
    label: 'Today',
    icon: faHouse,
    firstRoute: ROUTES.TODAY,
  },
  [ROUTES.GAMES_TAB]: {
    label: 'Games',
    icon: faPuzzlePiece,
    firstRoute: ROUTES.GAMES,
  },
  [ROUTES.TOOLS_TAB]: {
    label: 'Memory Tools',
    icon: faBookOpen,
    firstRoute: ROUTES.TOOLS,
  },
  [ROUTES.PROGRESS_TAB]: {
    label: 'Progress',
    icon: faChartSimple,
    firstRoute: ROUTES.PROGRESS,
  },
  [ROUTES.SETTINGS_TAB]: {
    label: 'Settings',
    icon: faGear,
    firstRoute: ROUTES.SETTINGS,
  },
  [ROUTES.SAFETY_TAB]: {
    label: 'Safety',
    icon: faPhone,
    firstRoute: ROUTES.SAFETY,
  },
};

export const STANDARD_TAB_NAMES = [
  ROUTES.TODAY_TAB,
  ROUTES.GAMES_TAB,
  ROUTES.TOOLS_TAB,
  ROUTES.PROGRESS_TAB,
  ROUTES.SETTINGS_TAB,
];

export const SIMPLIFIED_TAB_NAMES = [
  ROUTES.TODAY_TAB,
  ROUTES.GAMES_TAB,
  ROUTES.SAFETY_TAB,
];
