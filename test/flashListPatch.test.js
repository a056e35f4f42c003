import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

const Cell = ({ index, ...viewProps }) => (
  <View testID={`cell-${index}`} {...viewProps} />
);

const renderList = items => (
  <FlashList
    data={items}
    renderItem={() => null}
    CellRendererComponent={Cell}
  />
);

test('the patched list ignores a late layout event of a deleted row', () => {
  render(renderList(['first', 'second']));
  const { onLayout } = screen.getByTestId('cell-1').props;

  screen.rerender(renderList(['first']));

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }),
  ).not.toThrow();
});
