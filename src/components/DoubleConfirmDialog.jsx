import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks two `questions`, each the text props of a `ConfirmDialog`. The second
 * swaps its buttons, so that a repeated press cannot confirm both.
 */
const DoubleConfirmDialog = ({ questions, onConfirm, ...dialogProps }) => {
  const [isSecondQuestion, setIsSecondQuestion] = useState(false);

  return (
    <ConfirmDialog
      {...dialogProps}
      {...questions[isSecondQuestion ? 1 : 0]}
      isConfirmFirst={isSecondQuestion}
      onConfirm={isSecondQuestion ? onConfirm : () => setIsSecondQuestion(true)}
    />
  );
};

export default DoubleConfirmDialog;
