import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import InlineNotice from '../../../components/InlineNotice';
import { ROUTES } from '../../../constants/routes';
import { isUnderHoursOld } from '../../../domain/doses/ticks';
import { selectSettings } from '../../../store/settingsSlice';
import ActionSection from '../components/ActionSection';
import { formatSectionTitle, isAfterMidnight } from './labels';

/** The section's title, its note after a restore and its History button. */
const DoseSectionFrame = ({ clock, children }) => {
  const navigation = useNavigation();
  const { restoredAt } = useSelector(selectSettings);

  return (
    <ActionSection
      title={formatSectionTitle(clock)}
      isTitleLong={isAfterMidnight(clock.dateTime)}
      buttonProps={{
        label: 'History',
        onPress: () => navigation.navigate(ROUTES.DOSE_HISTORY),
      }}
    >
      {restoredAt && isUnderHoursOld(restoredAt, 24, clock) && (
        <InlineNotice message="Check marks made after the backup may be missing." />
      )}
      {children}
    </ActionSection>
  );
};

export default DoseSectionFrame;
