import Cover from '../../../assets/images/games/category-sort.svg';

export default {
  name: 'Category Sort',
  color: '#6B3A1A',
  Cover,
  loadDefinition: () => require('./definition').default,
};
