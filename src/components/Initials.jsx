import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { getInitials } from '../domain/initials';
import { sumBy } from '../utils/arrays';
import AppText from './AppText';
import Icon from './Icon';

const ACCENTS = ['violet', 'rose', 'blue', 'teal', 'amber'];

const selectAccent = initials =>
  ACCENTS[
    sumBy([...initials], letter => letter.codePointAt(0)) % ACCENTS.length
  ];

const selectTextVariant = size => {
  if (size < 80) {
    return 'button';
  }
  if (size < 110) {
    return 'title';
  }
  return size < 160 ? 'display' : 'word';
};

/** Fills a frame of height `size` with the initials of `name`, or an icon if it has none. */
const Initials = ({ name, size }) => {
  const { colors } = useAppearance();
  const initials = getInitials(name);
  const accent = selectAccent(initials);
  const backgroundColor = colors[`${accent}-tint`];

  return (
    <View
      className="h-full w-full items-center justify-center"
      style={{ backgroundColor }}
    >
      {initials === '' ? (
        <Icon icon={faUser} color={accent} size={size * 0.42} />
      ) : (
        <AppText variant={selectTextVariant(size)} maxScale={1} color={accent}>
          {initials}
        </AppText>
      )}
    </View>
  );
};

export default Initials;
