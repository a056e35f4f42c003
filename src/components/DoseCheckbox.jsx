import { memo } from 'react';
import AppText from './AppText';
import CheckboxRow from './CheckboxRow';
import DetailText from './DetailText';
import NotePreview from './NotePreview';
import Photo from './Photo';

/**
 * The `CheckboxRow` of a dose, checked if it has a `tickText`. It takes strings
 * and a stable `onPress`, so that a tick renders only the rows that it changes.
 */
const DoseCheckbox = ({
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
    {warningText && (
      <AppText variant="detail" weight="bold" color="amber">
        {warningText}
      </AppText>
    )}
    <NotePreview text={notes} />
    {tickText && <DetailText>{tickText}</DetailText>}
  </CheckboxRow>
);

export default memo(DoseCheckbox);
