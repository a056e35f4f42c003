import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card that separates its children with dividers. */
const RowGroup = ({ children }) => (
  <Card>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View className="mx-4 h-px bg-divider" />}
        {child}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;
