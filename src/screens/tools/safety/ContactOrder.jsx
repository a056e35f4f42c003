import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import ReorderCard from '../../../components/ReorderCard';
import RowText from '../../../components/RowText';
import ScreenHeader from '../../../components/ScreenHeader';
import { listContacts } from '../../../database/emergencyContacts';
import { useQuery } from '../../../hooks/useQuery';
import { reorderContacts } from '../../../operations/contacts';

const ContactOrder = () => {
  const { data: contacts = [], error, retry } = useQuery(listContacts);

  const renderContact = ({ name, relationship }, index) => (
    <ReorderCard
      name={name}
      items={contacts}
      index={index}
      reorderOperation={reorderContacts}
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
