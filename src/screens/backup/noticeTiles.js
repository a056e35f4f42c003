import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import CardFileBox from 'fluentui-emoji/icons/flat/card-file-box.svg';

export const BACKUP_TILE = { picture: CardFileBox, accent: 'blue' };
export const SUCCESS_TILE = { icon: faCheck, accent: 'primary' };
export const PROBLEM_TILE = { icon: faFileCircleExclamation, accent: 'amber' };
