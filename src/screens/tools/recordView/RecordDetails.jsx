import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Heading from '../../../components/Heading';
import RowGroup from '../../../components/RowGroup';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDateTime } from '../../../context/ClockContext';
import RecordThumbnail from '../components/RecordThumbnail';
import StatusBadge from '../components/StatusBadge';
import { describeRecord } from '../describeRecord';
import FactRow from './FactRow';
import UncroppedPhoto from './UncroppedPhoto';

// The heights that a photo leaves free, so that the name is on the first screen.
const BARS_HEIGHT = 300;
const TITLE_HEIGHT = 140;
const FOOTER_HEIGHT = 140;

const RecordDetails = ({ table, record, hasFooter }) => {
  const { contentWidth, textScale, isShortScreen, isStacked } = useAppearance();
  const currentDateTime = useCurrentDateTime();
  const { title, summary, status, facts, body } = describeRecord(
    table,
    record,
    currentDateTime,
  );
  const hasDetails = facts.length > 0 || body !== '';
  const hasOnlyTitle = summary === '' && !hasDetails;
  const reservedHeight =
    BARS_HEIGHT + TITLE_HEIGHT * textScale + (hasFooter ? FOOTER_HEIGHT : 0);

  return (
    <>
      {record.photoUri ? (
        <UncroppedPhoto
          key={record.photoUri}
          photoUri={record.photoUri}
          alt={`Photo of ${title}`}
          reservedHeight={reservedHeight}
        />
      ) : (
        (hasOnlyTitle || !(isStacked || isShortScreen)) && (
          <RecordThumbnail
            table={table}
            record={record}
            width={contentWidth}
            height={160}
          />
        )
      )}
      <View className="gap-1">
        <StatusBadge status={status} />
        <Heading variant={isStacked ? 'button' : 'title'}>{title}</Heading>
        {summary !== '' && (
          <AppText
            variant={isStacked ? 'paragraph' : 'heading'}
            weight="semibold"
            color={status ? 'foreground-muted' : 'primary'}
          >
            {summary}
          </AppText>
        )}
        {hasOnlyTitle && (
          <AppText color="foreground-muted">Tap Edit to add more.</AppText>
        )}
      </View>
      {hasDetails && (
        <RowGroup>
          {facts.map(fact => (
            <FactRow key={fact.label} fact={fact} />
          ))}
          {body !== '' && <AppText className="p-4">{body}</AppText>}
        </RowGroup>
      )}
    </>
  );
};

export default RecordDetails;
