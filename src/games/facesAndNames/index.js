import Cover from '../../../assets/images/games/faces-and-names.svg';
import { MIN_RECORD_COUNT } from '../../constants/games';
import { ROUTES } from '../../constants/routes';

export default {
  name: 'Faces & Names',
  color: '#7E1F42',
  Cover,
  unlock: {
    label: `Add ${MIN_RECORD_COUNT} people to unlock`,
    route: ROUTES.PEOPLE,
  },
  loadDefinition: () => require('./definition').default,
};
