export default [
  'ALTER TABLE people ADD lastAskedAnswer TEXT',
  'ALTER TABLE objectPlaces ADD lastAskedAnswer TEXT',
  'ALTER TABLE gameResults ADD longestSpan INTEGER CHECK (longestSpan >= 0)',
  'CREATE INDEX gameResultsBySpan ON gameResults (gameId, longestSpan)',
  `ALTER TABLE sessions ADD completedDate TEXT
     CHECK (completedDate IS date(completedDate))`,
  'CREATE INDEX sessionsByCompletion ON sessions (completedDate)',

  // Version 1 credited single items, which left these levels too high.
  `UPDATE gameLevels SET level = (level + 1) / 2, recentAccuracies = '[]'
   WHERE gameId IN
     ('wordRecall', 'numberSequence', 'patternRecognition', 'colorSequence')`,
];
