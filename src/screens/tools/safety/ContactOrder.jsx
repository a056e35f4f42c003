import AdaptiveRow from '../../../components/AdaptiveRow';
import Avatar from '../../../components/Avatar';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import ReorderCard from '../../../components/ReorderCard';
import RowText from '../../../components/RowText';
import ScreenHeader from '../../../components/ScreenHeader';
import { listRecords } from '../../../database/records';
import { useQuery } from '../../../hooks/useQuery';

const ContactOrder = () => {
  const {
    data: contacts = [],
    error,
    retry,
  } = useQuery(listRecords, { table: 'emergencyContacts' });

  const renderContact = ({ name, relationship, photoUri }, index) => (
    <ReorderCard
      name={name}
      items={contacts}
      index={index}
      table="emergencyContacts"
    >
      <AdaptiveRow className="gap-3.5 p-3">
        <Avatar name={name} photoUri={photoUri} />
        <RowText
          title={name}
          detail={relationship}
          isLarge
          className="shrink grow"
        />
      </AdaptiveRow>
    </ReorderCard>
  );

  return (
    <ListScreen
      header={<ScreenHeader title="Change order" />}
      listHeader={error && <QueryError onRetry={retry} />}
      items={contacts}
      renderItem={renderContact}
    />
  );
};

export default ContactOrder;
