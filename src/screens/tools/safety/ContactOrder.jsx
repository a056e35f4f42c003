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

  const renderContact = ({ name, relationship }, index) => (
    <ReorderCard
      name={name}
      items={contacts}
      index={index}
      table="emergencyContacts"
    >
      <RowText title={name} detail={relationship} isLarge className="p-4" />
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
