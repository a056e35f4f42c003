import { useEffect, useState } from 'react';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Tile from '../../components/Tile';
import { TOOLS } from '../../constants/tools';
import { splitIntoWords } from '../../domain/search';
import SearchField from './search/SearchField';
import SearchResults from './search/SearchResults';

const Tools = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const hasQuery = splitIntoWords(query).length > 0;

  // A forgotten search would otherwise hide every tool, Safety included.
  useEffect(
    () => navigation.getParent().addListener('tabPress', () => setQuery('')),
    [navigation],
  );

  const renderTool = ({ title, detail, picture, accent, route }) => (
    <Card key={route}>
      <ListRow
        title={title}
        detail={detail}
        leading={<Tile picture={picture} accent={accent} size={72} />}
        isLarge
        onPress={() => navigation.navigate(route)}
      />
    </Card>
  );

  return (
    <Screen header={<ScreenHeader title="Memory Tools" />}>
      <SearchField query={query} onChange={setQuery} />
      {hasQuery ? (
        <SearchResults query={query} onClear={() => setQuery('')} />
      ) : (
        Object.values(TOOLS).map(renderTool)
      )}
    </Screen>
  );
};

export default Tools;
