import AppText from '../../../components/AppText';
import Grid from '../../../components/Grid';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useAppearance } from '../../../context/AppearanceContext';
import { listPeople } from '../../../database/people';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useQuery } from '../../../hooks/useQuery';
import { splitIntoChunks } from '../../../utils/arrays';
import AlbumCard from './AlbumCard';

const GAP = 12;

/** Shows people by their faces. Those without a photo come last. */
const PhotoAlbum = () => {
  const { contentWidth } = useAppearance();
  const columnCount = useColumnCount(160, 3);
  const { data: people, error, retry } = useQuery(listPeople);
  const header = <ScreenHeader title="Photo album" />;

  if (!people) {
    return (
      <Screen header={header}>{error && <QueryError onRetry={retry} />}</Screen>
    );
  }
  const peopleWithPhotos = people.filter(person => person.photoUri);
  const rows = splitIntoChunks(
    [...peopleWithPhotos, ...people.filter(person => !person.photoUri)],
    columnCount,
  ).map((rowPeople, rowIndex) => ({ id: `row-${rowIndex}`, rowPeople }));
  const cardWidth = (contentWidth - GAP * (columnCount - 1)) / columnCount;

  return (
    <ListScreen
      header={header}
      listHeader={
        peopleWithPhotos.length === 0 && (
          <AppText color="foreground-muted">
            No photos yet. To add one, go back to People and tap a name.
          </AppText>
        )
      }
      items={rows}
      renderItem={({ rowPeople }) => (
        <Grid columnCount={columnCount} gap={GAP}>
          {rowPeople.map(person => (
            <AlbumCard key={person.id} person={person} width={cardWidth} />
          ))}
        </Grid>
      )}
    />
  );
};

export default PhotoAlbum;
