import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import ThemeRoot from '../../../components/ThemeRoot';
import { ROUTES } from '../../../constants/routes';

/** Keeps the app's palette on the porch. Beside the weekday, its label has a fixed size. */
const SafetyButton = ({ isFullWidth = false }) => {
  const navigation = useNavigation();

  return (
    <ThemeRoot className={isFullWidth ? 'pt-2.5' : ''}>
      <Button
        label="Safety"
        icon={faPhone}
        variant="raised"
        isSmall
        maxScale={isFullWidth ? undefined : 1}
        onPress={() => navigation.navigate(ROUTES.SAFETY)}
      />
    </ThemeRoot>
  );
};

export default SafetyButton;
