import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import FittedTitle from '../../../components/FittedTitle';
import Heading from '../../../components/Heading';

/** `content` comes from `createCardContent`. */
const EmergencyCardFace = ({ content: { name, birthText, sections } }) => (
  <Card>
    <View className="rounded-t-[22px] bg-emergency px-4 py-3.5">
      <Heading variant="title" color="on-emergency">
        {name}
      </Heading>
      {birthText && (
        <AppText variant="banner" color="on-emergency">
          {birthText}
        </AppText>
      )}
    </View>
    {sections.map(({ key, title, entries }, sectionIndex) => (
      <View
        key={key}
        className={`mx-4 py-3 ${sectionIndex > 0 ? 'border-t border-divider' : ''}`}
      >
        <DetailText variant="caption" role="heading">
          {title}
        </DetailText>
        <View className="gap-2">
          {entries.map(({ text, detail }, entryIndex) => (
            <View key={entryIndex} className="gap-0.5">
              <FittedTitle text={text} />
              {detail && <DetailText>{detail}</DetailText>}
            </View>
          ))}
        </View>
      </View>
    ))}
  </Card>
);

export default EmergencyCardFace;
