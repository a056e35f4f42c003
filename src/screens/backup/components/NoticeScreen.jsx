import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Heading from '../../../components/Heading';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import PercentBar from './PercentBar';

/**
 * One state of saving or restoring: an announced `notice` above one button. A
 * notice has `headline`, `paragraphs`, `buttonLabel`, the picture and accent of
 * its `band`, and the optional flags `isBusy` and `isBackHidden`. A busy one
 * shows `percent`.
 */
const NoticeScreen = ({ title, notice, percent, onPress }) => {
  const { band, headline, paragraphs, buttonLabel, isBusy, isBackHidden } =
    notice;

  useAnnouncement([headline, ...paragraphs].join(' '));

  return (
    // The key makes each notice start scrolled to its top.
    <Screen
      key={headline}
      header={
        isBusy || isBackHidden ? (
          <Heading className="py-3 text-center">{title}</Heading>
        ) : (
          <ScreenHeader title={title} />
        )
      }
      footer={<Button label={buttonLabel} isBusy={isBusy} onPress={onPress} />}
      hasMoreButton
    >
      <EmptyState
        {...band}
        message={<AppText variant="button">{headline}</AppText>}
      >
        {isBusy && <PercentBar label={headline} percent={percent} />}
        {paragraphs.map(paragraph => (
          <AppText
            key={paragraph}
            variant="paragraph"
            color="foreground-muted"
            className="text-center"
          >
            {paragraph}
          </AppText>
        ))}
      </EmptyState>
    </Screen>
  );
};

export default NoticeScreen;
