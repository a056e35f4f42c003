import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Decoration from '../../../components/Decoration';
import Heading from '../../../components/Heading';
import Picture from '../../../components/Picture';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { BACKUP_BAND } from '../noticeBands';

/** The backup's date and, if the phone has records, the offer to save those first. */
const ReplacementCard = ({
  dateText,
  hasStoredRecords,
  photoWarning,
  isPhoneSaved,
  onSaveFirst,
}) => {
  const headingRef = useAccessibilityFocus();

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Decoration>
          <Picture source={BACKUP_BAND.picture} size={72} />
        </Decoration>
        <Heading ref={headingRef} variant="button" className="flex-1">
          {`Saved on\n${dateText}`}
        </Heading>
      </View>
      {hasStoredRecords && (
        <>
          <AppText>
            The records from that day will replace the ones on this phone. Doses
            you checked off are kept.
          </AppText>
          {photoWarning && (
            <AppText weight="bold" color="amber">
              {photoWarning}
            </AppText>
          )}
          {isPhoneSaved ? (
            <AppText weight="bold" color="primary">
              You saved a backup of this phone first.
            </AppText>
          ) : (
            <Button
              label="Save a backup first"
              variant="secondary"
              isSmall
              onPress={onSaveFirst}
            />
          )}
        </>
      )}
    </Card>
  );
};

export default ReplacementCard;
