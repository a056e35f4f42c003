import { useEffect, useState } from 'react';
import Grid from '../../components/Grid';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { TOOLS } from '../../constants/tools';
import { useBlurListener } from '../../hooks/useBlurListener';
import SafetyLink from './components/SafetyLink';
import ToolCard from './components/ToolCard';
import SearchField from './search/SearchField';
import SearchResults from './search/SearchResults';

const GRID_TOOLS = [
  TOOLS.people,
  TOOLS.objectPlaces,
  TOOLS.health,
  TOOLS.notes,
];

const Tools = ({ navigation }) => {
  const [query, setQuery] = useState('');
  const [wasSearchFocused, setWasSearchFocused] = useState(false);
  const hasQuery = query.trim() !== '';

  // A forgotten search would otherwise hide every tool, Safety included.
  useEffect(
    () => navigation.getParent().addListener('tabPress', () => setQuery('')),
    [navigation],
  );

  useBlurListener(() => setWasSearchFocused(false));

  return (
    <Screen header={<ScreenHeader title="Memory Tools" />}>
      <SearchField
        query={query}
        onChange={setQuery}
        onFocus={() => setWasSearchFocused(true)}
      />
      {/* Mounting on focus loads the index while the keyboard opens. */}
      {(hasQuery || wasSearchFocused) && (
        <SearchResults query={query.trim()} onClear={() => setQuery('')} />
      )}
      {!hasQuery && (
        <>
          <SafetyLink />
          <Grid columnCount={2} gap={14}>
            {GRID_TOOLS.map(tool => (
              <ToolCard key={tool.route} tool={tool} />
            ))}
          </Grid>
        </>
      )}
    </Screen>
  );
};

export default Tools;
