import { View } from 'react-native';
import AppText from '../../components/AppText';
import BoardArea from '../common/BoardArea';

const MAX_PICTURE_HEIGHT = 150;

/** What a question is about: `text` under `renderPicture(height)`. */
const TextCue = ({ text, minPictureHeight = 0, renderPicture }) => (
  <View className="grow justify-center rounded-3xl bg-surface px-3 py-2">
    <BoardArea minHeight={minPictureHeight} maxHeight={MAX_PICTURE_HEIGHT}>
      {({ height }) => renderPicture(height)}
    </BoardArea>
    {text !== '' && (
      <AppText variant="title" maxScale={1.15} className="text-center">
        {text}
      </AppText>
    )}
  </View>
);

export default TextCue;
