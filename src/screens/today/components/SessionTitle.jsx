import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DetailText from '../../../components/DetailText';
import Icon from '../../../components/Icon';
import { formatStreak } from '../../../domain/streak';

/** The streak under an optional `title`. */
const SessionTitle = ({ title, streak, hasChevron = false }) => (
  <>
    {title && (
      <View className="flex-row items-center gap-1.5">
        <AppText variant="banner" weight="bold" className="shrink">
          {title}
        </AppText>
        {hasChevron && <Icon icon={faChevronDown} size={16} />}
      </View>
    )}
    <DetailText variant="bannerDetail">{formatStreak(streak)}</DetailText>
  </>
);

export default SessionTitle;
