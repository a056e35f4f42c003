import { View } from 'react-native';
import Button from '../../components/Button';
import {
  showNextStep,
  startNextTurn,
  startShowing,
  submitAnswer,
} from './playState';

/** The button that ends the current phase, or its space if the phase needs none. */
const TurnAction = ({ phase, submitButton, isTimed, onTransition }) => {
  const { transition, ...buttonProps } = {
    ready: { label: "I'm ready", transition: startShowing },
    showing: { label: 'Next', transition: showNextStep },
    answering: { ...submitButton, transition: submitAnswer },
    feedback: { label: 'Next', transition: startNextTurn },
  }[phase];

  if (isTimed || !buttonProps.label) {
    return <View className="h-16" />;
  }
  return <Button {...buttonProps} onPress={() => onTransition(transition)} />;
};

export default TurnAction;
