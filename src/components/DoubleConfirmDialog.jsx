import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks twice in one `ConfirmDialog`, which takes `firstStepProps` and then
 * `secondStepProps`. The second step swaps the buttons, so that a repeated press
 * cannot confirm both.
 */
const DoubleConfirmDialog = ({
  firstStepProps,
  secondStepProps,
  onConfirm,
  ...dialogProps
}) => {
  const [isSecondStep, setIsSecondStep] = useState(false);

  return (
    <ConfirmDialog
      {...dialogProps}
      {...(isSecondStep ? secondStepProps : firstStepProps)}
      isConfirmFirst={isSecondStep}
      onConfirm={isSecondStep ? onConfirm : () => setIsSecondStep(true)}
    />
  );
};

export default DoubleConfirmDialog;
