import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import NoticeCard from '../../../components/NoticeCard';
import { NOT_PLAYED_LABEL } from '../../../constants/progress';

const NoScoreCard = ({ accent }) => (
  <NoticeCard
    icon={faChartLine}
    accent={accent}
    message={`${NOT_PLAYED_LABEL}. Play a game below to start your chart.`}
  />
);

export default NoScoreCard;
