import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import LinkRow from '../../../components/LinkRow';
import RowGroup from '../../../components/RowGroup';
import { ROUTES } from '../../../constants/routes';

const SimplifiedLinks = () => (
  <RowGroup>
    <LinkRow title="Progress" icon={faChartSimple} route={ROUTES.PROGRESS} />
    <LinkRow title="Settings" icon={faGear} route={ROUTES.SETTINGS} />
  </RowGroup>
);

export default SimplifiedLinks;
