import { createSlice } from '@reduxjs/toolkit';

const INITIAL_SESSION = {
  id: null,
  gameIds: [],
  gameIndex: 0,
  scoresByGameId: {},
  // A game of this session was the first of its date, so the plant grew.
  hasAddedPlayedDate: false,
  isStoppedEarly: false,
};

/** The current session, or the last one after it ends. */
const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_SESSION,
  reducers: {
    initializeSession: (_, { payload: { id, gameIds } }) => ({
      ...INITIAL_SESSION,
      id,
      gameIds,
    }),
    addSessionScore: (
      session,
      { payload: { gameId, score, isFirstOfDate } },
    ) => {
      session.scoresByGameId[gameId] = score;
      session.hasAddedPlayedDate ||= isFirstOfDate;
    },
    advanceSession: session => {
      session.gameIndex++;
    },
    stopSession: session => {
      session.isStoppedEarly = !session.scoresByGameId[session.gameIds.at(-1)];
      session.gameIndex = session.gameIds.length;
    },
  },
});

export const {
  initializeSession,
  addSessionScore,
  advanceSession,
  stopSession,
} = sessionSlice.actions;
export const selectSession = state => state.session;
export const selectHasSessionScore = state =>
  Object.keys(state.session.scoresByGameId).length > 0;

export default sessionSlice.reducer;
