import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faUpDown } from '@fortawesome/free-solid-svg-icons/faUpDown';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import ListRow from '../../../components/ListRow';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { listRecords } from '../../../database/records';
import { joinLabelParts } from '../../../utils/text';
import RecordList from '../components/RecordList';
import CallButton from './CallButton';

const renderContact = (contact, openEditor) => (
  <>
    <ListRow
      title={contact.name}
      detail={contact.relationship}
      label={joinLabelParts(
        `Edit ${contact.name}`,
        contact.relationship,
        contact.phone,
      )}
      leading={<Avatar name={contact.name} />}
      isLarge
      onPress={openEditor}
    >
      <DetailText>{contact.phone}</DetailText>
    </ListRow>
    <CallButton contact={contact} />
  </>
);

const Safety = ({ navigation }) => {
  // "Add" is outlined and unpinned here, so that "Call" is the only filled button.
  const renderActions = contacts => (
    <>
      <Button
        label="Add"
        icon={faPlus}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.CONTACT_EDITOR)}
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
  );

  return (
    <RecordList
      tool={TOOLS.safety}
      query={listRecords}
      queryParameters={{ table: 'emergencyContacts' }}
      editorRoute={ROUTES.CONTACT_EDITOR}
      emptyMessage="No contacts yet. Add someone you'd call for help."
      renderRecord={renderContact}
      renderActions={renderActions}
    />
  );
};

export default Safety;
