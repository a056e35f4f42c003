import { useNavigation } from '@react-navigation/native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PictureBand from '../../../components/PictureBand';
import { useAppearance } from '../../../context/AppearanceContext';
import { joinLabelParts } from '../../../utils/text';

/** The pictures shrink, then hide, so that all five tools fit the first screen. */
const calculatePictureHeight = ({ contentWidth, isShortScreen, textScale }) => {
  if (isShortScreen) {
    return textScale > 1 ? 0 : 68;
  }
  return contentWidth * (textScale > 1 ? 0.28 : 0.34);
};

const ToolCard = ({ tool: { title, detail, picture, accent, route } }) => {
  const navigation = useNavigation();
  const pictureHeight = calculatePictureHeight(useAppearance());

  return (
    <Card>
      <AppPressable
        label={joinLabelParts(title, detail)}
        minHeight={72}
        className="justify-center"
        onPress={() => navigation.navigate(route)}
      >
        {pictureHeight > 0 && (
          <PictureBand
            picture={picture}
            accent={accent}
            height={pictureHeight}
          />
        )}
        <AppText variant="button" className="py-3 text-center">
          {title}
        </AppText>
      </AppPressable>
    </Card>
  );
};

export default ToolCard;
