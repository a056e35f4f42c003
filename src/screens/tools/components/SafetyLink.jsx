import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import DetailText from '../../../components/DetailText';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import { TOOLS } from '../../../constants/tools';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCardEdgeStyle } from '../../../hooks/useCardEdgeStyle';
import { joinLabelParts } from '../../../utils/text';

const SafetyLink = () => {
  const navigation = useNavigation();
  const { isStacked, isCompact } = useAppearance();
  const edgeStyle = useCardEdgeStyle();
  const { title, detail, picture, route } = TOOLS.safety;

  return (
    <AppPressable
      label={joinLabelParts(title, detail)}
      className="flex-row items-center gap-3 rounded-3xl bg-rose-tint py-2 pl-3 pr-4"
      style={edgeStyle}
      onPress={() => navigation.navigate(route)}
    >
      <Picture source={picture} size={isCompact ? 60 : 80} />
      <View className="flex-1">
        <AppText variant="button" color="rose">
          {title}
        </AppText>
        {!isStacked && <DetailText>{detail}</DetailText>}
      </View>
      <Icon icon={faChevronRight} color="rose" size={22} />
    </AppPressable>
  );
};

export default SafetyLink;
