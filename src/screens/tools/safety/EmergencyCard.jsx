import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPrint } from '@fortawesome/free-solid-svg-icons/faPrint';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import Grid from '../../../components/Grid';
import QueryError from '../../../components/QueryError';
import SavedMarker from '../../../components/SavedMarker';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { ROUTES } from '../../../constants/routes';
import { PDF_ERROR_MESSAGE } from '../../../constants/text';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useOperation } from '../../../hooks/useOperation';
import { useQuery } from '../../../hooks/useQuery';
import { shareEmergencyCard } from '../../../operations/emergencyCard';
import { loadEmergencyCard } from '../../../queries/emergencyCard';
import EmergencyCardFace from './EmergencyCardFace';

const HEADER = <ScreenHeader title="Emergency card" />;

const EmergencyCard = ({ navigation }) => {
  const currentDateTime = useCurrentDateTime();
  const columnCount = useColumnCount(130, 2);
  const {
    data: card,
    error,
    retry,
  } = useQuery(loadEmergencyCard, { currentDateTime });
  const [runShare, isSharing] = useOperation(
    shareEmergencyCard,
    PDF_ERROR_MESSAGE,
  );

  const handleEdit = () =>
    navigation.navigate(ROUTES.EMERGENCY_CARD_EDITOR, { id: card.id });

  if (!card) {
    return (
      <Screen header={HEADER}>{error && <QueryError onRetry={retry} />}</Screen>
    );
  }
  return (
    <Screen header={HEADER}>
      {!card.id && (
        <>
          <AppText>
            This card tells a paramedic what they need to know about you.
          </AppText>
          <Button label="Fill in your card" icon={faPen} onPress={handleEdit} />
        </>
      )}
      <SavedMarker id={card.id}>
        <EmergencyCardFace content={card.content} />
      </SavedMarker>
      <Grid columnCount={card.id ? columnCount : 1}>
        <Button
          label="Print"
          icon={faPrint}
          variant="secondary"
          isBusy={isSharing}
          onPress={runShare}
        />
        {card.id && (
          <Button
            label="Edit"
            icon={faPen}
            variant="secondary"
            onPress={handleEdit}
          />
        )}
      </Grid>
      <DetailText>
        A locked phone hides this card. Print it for your wallet and your
        refrigerator, and fill in your phone's own emergency screen too. To find
        it, search the phone's settings for “medical.”
      </DetailText>
    </Screen>
  );
};

export default EmergencyCard;
