import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import DetailText from '../../../components/DetailText';
import ProgressBar from '../../../components/ProgressBar';
import RowChevron from '../../../components/RowChevron';
import { DOMAINS, MAX_DOMAIN_SCORE } from '../../../constants/progress';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { formatDomainScore } from '../../../domain/progressTexts';
import { joinLabelParts } from '../../../utils/text';

/** Opens a domain's chart. `score` is `null` for a domain without a result. */
const DomainRow = ({ domain }) => {
  const navigation = useNavigation();
  const { isCompact } = useAppearance();
  const { domainId, score } = domain;
  const { name, accent } = DOMAINS[domainId];
  const hasScore = score !== null;
  const isScoreInline = hasScore && !isCompact;

  return (
    <AppPressable
      label={joinLabelParts(name, formatDomainScore(domain))}
      onPress={() => navigation.navigate(ROUTES.DOMAIN_PROGRESS, { domainId })}
      minHeight={72}
      className="flex-row items-center gap-3.5 px-4 py-2.5"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-end gap-2">
          <AppText weight="bold" className="flex-1">
            {name}
          </AppText>
          {isScoreInline && <AppText weight="bold">{score}</AppText>}
        </View>
        {!isScoreInline && <DetailText>{formatDomainScore(domain)}</DetailText>}
        {hasScore && (
          <View className="py-1">
            <ProgressBar fraction={score / MAX_DOMAIN_SCORE} accent={accent} />
          </View>
        )}
      </View>
      <RowChevron />
    </AppPressable>
  );
};

export default DomainRow;
