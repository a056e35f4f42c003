import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import InlineNotice from '../../../components/InlineNotice';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { isUnderHoursOld } from '../../../domain/doses/ticks';
import { selectSettings } from '../../../store/settingsSlice';
import { formatSectionTitle, isAfterMidnight } from './labels';

/** The section's title, its note after a restore and its History button. */
const DoseSectionFrame = ({ clock, children }) => {
  const navigation = useNavigation();
  const { isStacked } = useAppearance();
  const { restoredAt } = useSelector(selectSettings);
  // A button that wrapped below the title would push the first dose down.
  const isButtonInHeader = !isStacked && !isAfterMidnight(clock.dateTime);
  const historyButton = (
    <Button
      label="History"
      variant="tinted"
      isSmall
      onPress={() => navigation.navigate(ROUTES.DOSE_HISTORY)}
    />
  );

  return (
    <>
      <SectionHeader
        title={formatSectionTitle(clock)}
        action={isButtonInHeader && historyButton}
      />
      {restoredAt && isUnderHoursOld(restoredAt, 24, clock) && (
        <InlineNotice message="Check marks made after the backup may be missing." />
      )}
      {children}
      {!isButtonInHeader && historyButton}
    </>
  );
};

export default DoseSectionFrame;
