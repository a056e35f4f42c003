import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import Notes from '../../../assets/images/tools/notes.svg';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import ListScreen from '../../components/ListScreen';
import QueryError from '../../components/QueryError';
import ReorderCard from '../../components/ReorderCard';
import ScreenHeader from '../../components/ScreenHeader';
import Tile from '../../components/Tile';
import { ROUTES } from '../../constants/routes';
import { ROUTINE_CATEGORY_STYLES } from '../../constants/routineCategories';
import { listRecords } from '../../database/records';
import { useQuery } from '../../hooks/useQuery';

const Routine = ({ navigation }) => {
  const {
    data: items,
    error,
    retry,
  } = useQuery(listRecords, { table: 'routineItems' });

  const openEditor = id =>
    navigation.navigate(ROUTES.ROUTINE_ITEM_EDITOR, { id });

  const renderItem = (item, index) => {
    const { label, picture, accent } = ROUTINE_CATEGORY_STYLES[item.category];
    return (
      <ReorderCard
        name={item.label}
        items={items}
        index={index}
        table="routineItems"
      >
        <ListRow
          title={item.label}
          detail={label}
          leading={<Tile picture={picture} accent={accent} />}
          onPress={() => openEditor(item.id)}
        />
      </ReorderCard>
    );
  };

  const emptyCard = items?.length === 0 && (
    <EmptyState
      picture={Notes}
      accent="amber"
      message="No items yet. Add something you do each day."
    />
  );

  return (
    <ListScreen
      header={<ScreenHeader title="Edit routine" />}
      listHeader={error ? <QueryError onRetry={retry} /> : emptyCard}
      footer={
        <Button label="Add item" icon={faPlus} onPress={() => openEditor()} />
      }
      items={items}
      renderItem={renderItem}
    />
  );
};

export default Routine;
