import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import FittedTitle from '../../../components/FittedTitle';
import Heading from '../../../components/Heading';

const HEADERS = {
  added: {
    text: 'Will be added',
    color: 'primary',
    className: 'bg-primary-tint',
  },
  changed: { text: 'Will change', color: 'amber', className: 'bg-amber-tint' },
  removed: {
    text: 'Will be removed',
    color: 'danger',
    className: 'bg-danger-tint',
  },
};

/** One group of `describeMedicationChanges`. */
const MedicationChangesCard = ({ kind, changes }) => {
  const header = HEADERS[kind];

  return (
    <Card className="gap-4 p-4">
      <View
        className={`max-w-full self-start rounded-2xl px-3.5 py-1.5 ${header.className}`}
      >
        <Heading variant="body" color={header.color}>
          {header.text}
        </Heading>
      </View>
      {changes.map(({ id, title, details }) => (
        <View key={id} accessible className="gap-1">
          <FittedTitle text={title} />
          {details.map(({ label, text }) => (
            <DetailText key={text}>
              {label && (
                <AppText variant="detail" weight="bold">{`${label}: `}</AppText>
              )}
              {text}
            </DetailText>
          ))}
        </View>
      ))}
    </Card>
  );
};

export default MedicationChangesCard;
