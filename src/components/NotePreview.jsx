import DetailText from './DetailText';

/** The start of a long note: the only text in the app with a line limit. */
const NotePreview = ({ text }) =>
  text !== '' && (
    <DetailText testID="note-preview" numberOfLines={3}>
      {text}
    </DetailText>
  );

export default NotePreview;
