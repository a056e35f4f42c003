import { createSlice } from '@reduxjs/toolkit';

/** The current session, or the last one after it ends. */
const sessionSlice = createSlice({
  name: 'session',
  initialState: { id: null, gameIds: [], gameIndex: 0, scoresByGameId: {} },
  reducers: {
    initializeSession: (_, { payload: { id, gameIds } }) => ({
      id,
      gameIds,
      gameIndex: 0,
      scoresByGameId: {},
    }),
    addSessionScore: (session, { payload: { gameId, score } }) => {
      session.scoresByGameId[gameId] = score;
    },
    advanceSession: session => {
      session.gameIndex++;
    },
    skipToSummary: session => {
      session.gameIndex = session.gameIds.length;
    },
  },
});

export const {
  initializeSession,
  addSessionScore,
  advanceSession,
  skipToSummary,
} = sessionSlice.actions;
export const selectSession = state => state.session;

export default sessionSlice.reducer;
