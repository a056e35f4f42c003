import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Heading from '../../../components/Heading';
import NoticeCard from '../../../components/NoticeCard';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/**
 * One state of saving or restoring: an announced `notice` above one button. A
 * notice has `headline`, `detail`, `buttonLabel`, the tile props of `NoticeCard`
 * and the optional flags `isBusy` and `isBackHidden`.
 */
const NoticeScreen = ({ title, notice, onPress }) => {
  const { headline, detail, buttonLabel, isBusy, isBackHidden, ...tileProps } =
    notice;

  useAnnouncement(`${headline} ${detail}`);

  return (
    // The key makes each notice start scrolled to its top.
    <Screen
      key={headline}
      header={
        isBackHidden ? (
          <Heading variant="title">{title}</Heading>
        ) : (
          <ScreenHeader title={title} />
        )
      }
      footer={<Button label={buttonLabel} isBusy={isBusy} onPress={onPress} />}
    >
      <View className="grow justify-center">
        <NoticeCard
          {...tileProps}
          message={<AppText variant="button">{headline}</AppText>}
        >
          <AppText color="foreground-muted" className="text-center">
            {detail}
          </AppText>
        </NoticeCard>
      </View>
    </Screen>
  );
};

export default NoticeScreen;
