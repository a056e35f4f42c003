import Cover from '../../../assets/images/games/memory-match.svg';

export default {
  name: 'Memory Match',
  color: '#1F5130',
  Cover,
  loadDefinition: () => require('./definition').default,
};
