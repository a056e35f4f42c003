import Cover from '../../../assets/images/games/pattern-recognition.svg';

export default {
  name: 'Pattern Recognition',
  color: '#0A5054',
  Cover,
  loadDefinition: () => require('./definition').default,
};
