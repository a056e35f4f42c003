// A draft is a safeguard, so a failure of its storage is only logged.
import { findRecord } from '../database/records';
import { parseDraft } from '../domain/drafts';

/** Stores `draft`, or clears the stored one if `draft` is `null`. */
export const storeDraft =
  draft =>
  (dispatch, getState, { draftStorage, logger }) => {
    try {
      if (draft) {
        draftStorage.write(JSON.stringify(draft));
      } else {
        draftStorage.clear();
      }
    } catch (error) {
      logger.logError(error);
    }
  };

const isRecordMissing = async (database, { table, routeParams: { id } }) =>
  Boolean(id) &&
  !(await database.transaction(transaction =>
    findRecord(transaction, { table, id }),
  ));

/**
 * Resolves the draft to reopen at launch, or `null`. The draft stays marked with
 * `isClaimed` until its editor stores it again, so one that crashes its editor
 * cannot do so at every launch.
 */
export const claimDraft =
  () =>
  async (dispatch, getState, { database, draftStorage }) => {
    const text = draftStorage.read();
    if (text === undefined) {
      return null;
    }
    const draft = parseDraft(text);
    if (!draft || draft.isClaimed || (await isRecordMissing(database, draft))) {
      dispatch(storeDraft(null));
      return null;
    }
    dispatch(storeDraft({ ...draft, isClaimed: true }));
    return draft;
  };
