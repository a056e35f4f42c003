import BirthdayCake from 'fluentui-emoji/icons/flat/birthday-cake.svg';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import ListRow from '../../../components/ListRow';
import Tile from '../../../components/Tile';
import { useCurrentDate } from '../../../context/ClockContext';
import { capitalizeText } from '../../../utils/capitalizeText';
import { findRelativeDayName } from '../../../utils/dates';
import { joinLabelParts } from '../../../utils/text';

/** `date` is today or tomorrow. */
const BirthdayCard = ({
  person: { name, relationship, photoUri },
  date,
  onPress,
}) => {
  const currentDate = useCurrentDate();
  const title = `${name}'s birthday`;
  const dayText = capitalizeText(findRelativeDayName(date, currentDate));

  return (
    <Card>
      <ListRow
        title={title}
        detail={dayText}
        label={joinLabelParts(title, dayText, relationship)}
        leading={
          photoUri ? (
            <Avatar name={name} photoUri={photoUri} size={64} />
          ) : (
            <Tile picture={BirthdayCake} accent="rose" size={64} />
          )
        }
        isLeadingEssential={photoUri !== null}
        onPress={onPress}
      >
        {relationship !== '' && <DetailText>{relationship}</DetailText>}
      </ListRow>
    </Card>
  );
};

export default BirthdayCard;
