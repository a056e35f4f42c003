import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Heading from '../../../components/Heading';
import NoticeCard from '../../../components/NoticeCard';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { TEXT_VARIANTS } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

// The paragraphs stop growing with the headline, so they stay smaller than it.
const MAX_PARAGRAPH_SCALE = TEXT_VARIANTS.button.maxScale;

/**
 * One state of saving or restoring: an announced `notice` above one button. A
 * notice has `headline`, `paragraphs`, `buttonLabel`, the `tile` props of
 * `NoticeCard` and the optional flags `isBusy` and `isBackHidden`.
 */
const NoticeScreen = ({ title, notice, onPress }) => {
  const { tile, headline, paragraphs, buttonLabel, isBusy, isBackHidden } =
    notice;

  useAnnouncement([headline, ...paragraphs].join(' '));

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
          {...tile}
          message={<AppText variant="button">{headline}</AppText>}
        >
          {paragraphs.map(paragraph => (
            <AppText
              key={paragraph}
              color="foreground-muted"
              maxScale={MAX_PARAGRAPH_SCALE}
              className="text-center"
            >
              {paragraph}
            </AppText>
          ))}
        </NoticeCard>
      </View>
    </Screen>
  );
};

export default NoticeScreen;
