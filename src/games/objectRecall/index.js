import Cover from '../../../assets/images/games/object-recall.svg';
import { MIN_RECORD_COUNT } from '../../constants/games';
import { ROUTES } from '../../constants/routes';

export default {
  name: 'Object Recall',
  color: '#34465A',
  Cover,
  unlock: {
    label: `Add ${MIN_RECORD_COUNT} objects to unlock`,
    route: ROUTES.OBJECTS,
  },
  loadDefinition: () => require('./definition').default,
};
