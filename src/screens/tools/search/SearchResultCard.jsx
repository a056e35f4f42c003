import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import { ROUTES } from '../../../constants/routes';
import { useCurrentDateTime } from '../../../context/ClockContext';
import {
  createEmergencyCardExcerpt,
  createExcerpt,
} from '../../../domain/search/excerpts';
import { getDatePart } from '../../../utils/dates';
import { joinLabelParts } from '../../../utils/text';
import RecordRow from '../components/RecordRow';
import StatusBadge from '../components/StatusBadge';
import { describeRecord } from '../describeRecord';

/** A match with its answer, which opens the read-only view. */
const SearchResultCard = ({ table, record, terms }) => {
  const navigation = useNavigation();
  const currentDateTime = useCurrentDateTime();
  const { title, status, summary, facts, body } = describeRecord(
    table,
    record,
    currentDateTime,
  );
  const isEmergencyCard = table === 'emergencyCards';
  const answer = isEmergencyCard
    ? createEmergencyCardExcerpt(record, terms, getDatePart(currentDateTime))
    : summary;
  const details = [
    ...facts.map(fact => fact.searchResultText),
    createExcerpt(body, terms),
  ].filter(Boolean);

  const handlePress = () =>
    isEmergencyCard
      ? navigation.navigate(ROUTES.EMERGENCY_CARD)
      : navigation.navigate(ROUTES.RECORD_VIEW, { table, id: record.id });

  return (
    <Card isMuted={status !== ''}>
      <RecordRow
        table={table}
        record={record}
        title={title}
        label={joinLabelParts(title, status, answer, ...details)}
        onPress={handlePress}
      >
        <StatusBadge status={status} />
        {answer !== '' && (
          <AppText
            variant="paragraph"
            weight="semibold"
            color={status ? 'foreground-muted' : 'primary'}
          >
            {answer}
          </AppText>
        )}
        {details.length > 0 && <DetailText>{details.join('\n')}</DetailText>}
      </RecordRow>
    </Card>
  );
};

export default SearchResultCard;
