import { memo } from 'react';
import AppText from './AppText';
import CheckboxRow from './CheckboxRow';
import DetailText from './DetailText';
import Photo from './Photo';

/**
 * The `CheckboxRow` of a dose, checked if it has a `tickText`. It takes strings
 * and a stable `onPress`, so that a tick renders only the rows that it changes.
 */
const DoseCheckbox = ({
  cautionText,
  warningText,
  notes = '',
  tickText,
  photoUri,
  ...rowProps
}) => (
  <CheckboxRow
    trailing={photoUri && <Photo photoUri={photoUri} size={64} />}
    isTrailingEssential
    isChecked={Boolean(tickText)}
    {...rowProps}
  >
    {cautionText && (
      <AppText variant="detail" weight="semibold">
        {cautionText}
      </AppText>
    )}
    {warningText && (
      <AppText variant="detail" weight="bold" color="amber">
        {warningText}
      </AppText>
    )}
    {tickText && <DetailText>{tickText}</DetailText>}
    {notes !== '' && <DetailText>{notes}</DetailText>}
  </CheckboxRow>
);

export default memo(DoseCheckbox);
