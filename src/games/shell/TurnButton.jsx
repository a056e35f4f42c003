import { memo } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';

/** The button that ends the current phase, or its space if the phase has none. */
const TurnButton = ({ isAnswering, isTimed, submitButton, onAction }) => {
  if (isTimed || (isAnswering && !submitButton)) {
    return <View className="h-16" />;
  }
  return (
    <Button
      {...(isAnswering ? submitButton : { label: 'Next' })}
      // A larger label would make the button taller than its space.
      maxScale={1.5}
      onPress={() => onAction(isAnswering ? 'submit' : 'next')}
    />
  );
};

export default memo(TurnButton);
