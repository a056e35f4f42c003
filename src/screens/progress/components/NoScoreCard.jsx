import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import NoticeCard from '../../../components/NoticeCard';
import { formatDomainScore } from '../../../domain/progressTexts';

const NoScoreCard = ({ domain, accent }) => (
  <NoticeCard
    icon={faChartLine}
    accent={accent}
    message={`${formatDomainScore(domain)}. Choose a game below to start your chart.`}
  />
);

export default NoScoreCard;
