import BoxDone from '../../../assets/images/backup/box-done.svg';
import BoxProblem from '../../../assets/images/backup/box-problem.svg';
import Box from '../../../assets/images/backup/box.svg';

export const BACKUP_BAND = { picture: Box, accent: 'blue' };
export const SUCCESS_BAND = { picture: BoxDone, accent: 'primary' };
export const PROBLEM_BAND = { picture: BoxProblem, accent: 'amber' };
