import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DetailText from '../../components/DetailText';
import Icon from '../../components/Icon';

const CLASS_NAMES_BY_TONE = {
  plain: 'border-outline bg-surface',
  correct: 'border-primary bg-primary-tint',
  muted: 'border-outline bg-inset',
};

/** One possible answer. `tone` is 'plain', 'correct' or 'muted'. */
const AnswerCard = ({ text, caption, tone = 'plain' }) => (
  <View
    className={`min-h-[72px] grow items-center justify-center rounded-[20px] border-2 px-2 py-2 ${CLASS_NAMES_BY_TONE[tone]}`}
  >
    <View className="max-w-full flex-row items-center gap-2">
      {tone === 'correct' && (
        <Icon icon={faCircleCheck} color="primary" size={24} />
      )}
      <AppText
        variant="button"
        color={tone === 'correct' ? 'primary' : 'foreground'}
        className="shrink text-center"
      >
        {text}
      </AppText>
    </View>
    {caption && <DetailText className="text-center">{caption}</DetailText>}
  </View>
);

export default AnswerCard;
