import Cover from '../../../assets/images/games/word-recall.svg';

export default {
  name: 'Word Recall',
  color: '#174A85',
  Cover,
  loadDefinition: () => require('./definition').default,
};
