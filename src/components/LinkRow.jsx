import { useNavigation } from '@react-navigation/native';
import ListRow from './ListRow';
import Tile from './Tile';

/** A row with an icon that opens `route`. */
const LinkRow = ({ title, detail, icon, route }) => {
  const navigation = useNavigation();

  return (
    <ListRow
      title={title}
      detail={detail}
      leading={<Tile icon={icon} />}
      onPress={() => navigation.navigate(route)}
    />
  );
};

export default LinkRow;
