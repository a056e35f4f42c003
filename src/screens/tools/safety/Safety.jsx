import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUpDown } from '@fortawesome/free-solid-svg-icons/faUpDown';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { listRecords } from '../../../database/records';
import { useQuery } from '../../../hooks/useQuery';
import ContactCard from './ContactCard';
import EmergencyCardLink from './EmergencyCardLink';

const Safety = ({ navigation }) => {
  const {
    data: contacts,
    error,
    retry,
  } = useQuery(listRecords, { table: 'emergencyContacts' });
  const { title, picture, accent } = TOOLS.safety;
  const header = <ScreenHeader title={title} />;

  const handleAdd = () => navigation.navigate(ROUTES.CONTACT_EDITOR);

  if (!contacts) {
    return (
      <Screen header={header}>{error && <QueryError onRetry={retry} />}</Screen>
    );
  }
  if (contacts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          picture={picture}
          accent={accent}
          message="No contacts yet. Add someone you'd call for help."
        >
          <Button label="Add" icon={faPlus} onPress={handleAdd} />
        </EmptyState>
        <EmergencyCardLink />
      </Screen>
    );
  }
  // "Add" is outlined and unpinned here, so that "Call" is the only filled button.
  return (
    <ListScreen
      header={header}
      items={contacts}
      renderItem={contact => <ContactCard contact={contact} />}
      listFooter={
        <>
          <EmergencyCardLink />
          <Button
            label="Add a contact"
            icon={faPlus}
            variant="secondary"
            onPress={handleAdd}
          />
          {contacts.length > 1 && (
            <Button
              label="Change order"
              icon={faUpDown}
              variant="link"
              isSmall
              onPress={() => navigation.navigate(ROUTES.CONTACT_ORDER)}
            />
          )}
        </>
      }
    />
  );
};

export default Safety;
