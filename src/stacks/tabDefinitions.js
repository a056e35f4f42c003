import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { ROUTES } from '../constants/routes';

export const TABS = {
  TodayTab: { label: 'Today', icon: faHouse, firstRoute: ROUTES.TODAY },
};

export const STANDARD_TAB_NAMES = ['TodayTab'];
export const SIMPLIFIED_TAB_NAMES = ['TodayTab'];
