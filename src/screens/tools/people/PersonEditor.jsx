import DetailText from '../../../components/DetailText';
import PhotoField from '../../../components/form/PhotoField';
import RecordEditor from '../../../components/form/RecordEditor';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import TextSuggestions from '../components/TextSuggestions';
import BirthdayField from './BirthdayField';

const COMMON_RELATIONSHIPS = [
  'Daughter',
  'Son',
  'Friend',
  'Granddaughter',
  'Grandson',
  'Wife',
  'Husband',
  'Neighbor',
];

const PersonEditor = () => (
  <RecordEditor table="people">
    <TextField
      name="name"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
    />
    <PhotoField />
    <TextField name="relationship" label="Relationship" isOptional />
    <TextSuggestions name="relationship" suggestions={COMMON_RELATIONSHIPS} />
    <BirthdayField />
    <TextField name="notes" label="Notes" isOptional multiline />
    <SwitchField
      name="useInGames"
      title="Use in games"
      detail="In Faces & Names"
    />
    <DetailText className="-mt-1 px-4">
      You may want to turn this off for someone who has passed away.
    </DetailText>
  </RecordEditor>
);

export default PersonEditor;
