import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { ROUTES } from '../../../constants/routes';

const UnscheduledNotice = ({ medicationCount }) => {
  const navigation = useNavigation();

  return (
    <Card className="gap-2.5 p-4">
      <AppText>
        {medicationCount === 1
          ? '1 medication is not listed here, because its days are not entered.'
          : `${medicationCount} medications are not listed here, because their days are not entered.`}
      </AppText>
      <Button
        label="Enter the days"
        variant="tinted"
        isSmall
        onPress={() =>
          navigation.navigate(ROUTES.HEALTH, { section: 'medications' })
        }
      />
    </Card>
  );
};

export default UnscheduledNotice;
