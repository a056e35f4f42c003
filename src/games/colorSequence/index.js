import Cover from '../../../assets/images/games/color-sequence.svg';

export default {
  name: 'Color Sequence',
  color: '#232B4A',
  Cover,
  loadDefinition: () => require('./definition').default,
};
