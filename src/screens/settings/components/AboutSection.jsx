import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { View } from 'react-native';
import { displayName } from '../../../../app.json';
import Logo from '../../../../assets/images/logo.svg';
import { version } from '../../../../package.json';
import Decoration from '../../../components/Decoration';
import DetailText from '../../../components/DetailText';
import LinkRow from '../../../components/LinkRow';
import Picture from '../../../components/Picture';
import RowGroup from '../../../components/RowGroup';
import RowText from '../../../components/RowText';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { MEDICAL_STATEMENT } from '../../../constants/text';

const CREDITS = [
  'Font: Reddit Sans, by Reddit, under the SIL Open Font License.',
  'Icons: Font Awesome Free, by Fonticons, under CC BY 4.0.',
  'Pictures: Fluent Emoji, by Microsoft, under the MIT License.',
];

const AboutSection = () => (
  <>
    <SectionHeader title="About" />
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3.5">
          <Decoration>
            <Picture source={Logo} size={64} />
          </Decoration>
          <RowText title={displayName} detail={`Version ${version}`} />
        </View>
        <DetailText>{MEDICAL_STATEMENT}</DetailText>
      </View>
      <LinkRow
        title="Privacy"
        detail="What stays on this phone"
        icon={faLock}
        route={ROUTES.PRIVACY}
      />
      <View className="gap-2 p-4">
        {CREDITS.map(credit => (
          <DetailText key={credit}>{credit}</DetailText>
        ))}
      </View>
    </RowGroup>
  </>
);

export default AboutSection;
