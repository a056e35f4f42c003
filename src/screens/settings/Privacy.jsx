import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import PolicyCard from './components/PolicyCard';
import { PRIVACY_POLICY } from './privacyPolicy';

const Privacy = () => (
  <Screen header={<ScreenHeader title="Privacy" />}>
    {PRIVACY_POLICY.map(section => (
      <PolicyCard key={section.title} {...section} />
    ))}
  </Screen>
);

export default Privacy;
