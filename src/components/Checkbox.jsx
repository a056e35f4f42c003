import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { useHasPainted } from '../hooks/useHasPainted';
import { AnimatedCheck } from './AnimatedCheck';
import Icon from './Icon';

const CHECK_SIZE = 26;
const CHECK = <Icon icon={faCheck} color="on-primary" size={CHECK_SIZE} />;

/** The box of a `CheckboxRow`. Its first render has nothing to animate. */
const Checkbox = ({ isChecked }) => {
  const hasPainted = useHasPainted();

  return (
    <View
      className={`mt-1 h-11 w-11 justify-center self-start rounded-[14px] border-[3px] pl-1.5 ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
    >
      {hasPainted ? (
        <AnimatedCheck isChecked={isChecked} width={CHECK_SIZE}>
          {CHECK}
        </AnimatedCheck>
      ) : (
        isChecked && CHECK
      )}
    </View>
  );
};

export default Checkbox;
