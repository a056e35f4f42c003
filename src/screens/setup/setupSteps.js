import Ambulance from 'fluentui-emoji/icons/flat/ambulance.svg';
import Box from '../../../assets/images/backup/box.svg';
import Objects from '../../../assets/images/tools/objects.svg';
import People from '../../../assets/images/tools/people.svg';
import Safety from '../../../assets/images/tools/safety.svg';
import { ROUTES } from '../../constants/routes';

/** The keys are the ids of `listSetupSteps`. */
export const SETUP_STEPS = {
  emergencyContacts: {
    title: 'Emergency contact',
    detail: 'Someone to call',
    picture: Safety,
    route: ROUTES.SAFETY,
  },
  emergencyCards: {
    title: 'Emergency card',
    detail: 'Facts for a paramedic',
    picture: Ambulance,
    route: ROUTES.EMERGENCY_CARD,
  },
  people: {
    title: 'Add three people',
    detail: 'Unlocks Faces & Names',
    picture: People,
    route: ROUTES.PEOPLE,
  },
  objectPlaces: {
    title: 'Add three objects',
    detail: 'Unlocks Object Recall',
    picture: Objects,
    route: ROUTES.OBJECTS,
  },
  backups: {
    title: 'Save a backup',
    detail: 'In case this phone is lost',
    picture: Box,
    route: ROUTES.SAVE_BACKUP,
  },
};
