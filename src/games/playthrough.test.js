import { buildObjectPlace, buildPerson } from '../../dev/scenarios/records';
import { pressButton } from '../../test/actions';
import { finishGame } from '../../test/players';
import { renderGame } from '../../test/renderGame';
import { GAMES } from './registry';

const RECORDS = {
  people: [
    buildPerson({ name: 'Rosa Diaz', relationship: 'Daughter' }),
    buildPerson({ name: 'Sam Lee', relationship: 'Neighbor' }),
    buildPerson({ name: 'Tom Ward', relationship: 'Doctor' }),
  ],
  objectPlaces: [
    buildObjectPlace({ item: 'Keys', location: 'Hall table' }),
    buildObjectPlace({ item: 'Wallet', location: 'Coat pocket' }),
    buildObjectPlace({ item: 'Stamps', location: 'Kitchen drawer' }),
  ],
};

test.each(Object.keys(GAMES))(
  '%s can be won with a screen reader alone',
  async gameId => {
    const { readTables } = await renderGame(gameId, {
      records: RECORDS,
      device: { isScreenReaderEnabled: true },
    });
    await pressButton('Start');

    await finishGame(GAMES[gameId].name, RECORDS);

    expect((await readTables()).gameResults).toMatchObject([
      { gameId, level: 1, accuracy: 1 },
    ]);
  },
);
