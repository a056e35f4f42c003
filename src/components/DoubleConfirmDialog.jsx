import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks two `questions`, each the text props of a `ConfirmDialog`. The second
 * swaps its buttons, so that a repeated press cannot confirm both.
 */
const DoubleConfirmDialog = ({ questions, onConfirm, ...dialogProps }) => {
  const [isSecond, setIsSecond] = useState(false);

  return (
    <ConfirmDialog
      {...dialogProps}
      {...questions[isSecond ? 1 : 0]}
      isConfirmFirst={isSecond}
      onConfirm={isSecond ? onConfirm : () => setIsSecond(true)}
    />
  );
};

export default DoubleConfirmDialog;
