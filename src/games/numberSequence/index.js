import Cover from '../../../assets/images/games/number-sequence.svg';

export default {
  name: 'Number Sequence',
  color: '#4A2F85',
  Cover,
  loadDefinition: () => require('./definition').default,
};
