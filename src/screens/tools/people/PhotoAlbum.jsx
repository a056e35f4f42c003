import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const PhotoAlbum = () => (
  <Screen header={<ScreenHeader title="Photo album" />} />
);

export default PhotoAlbum;
