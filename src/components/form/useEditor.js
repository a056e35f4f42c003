import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);

/**
 * Returns the state of the enclosing `RecordEditor`:
 * - `storedRecord` is the record as it was loaded, or `null` for a new one.
 * - `hasChanges` and `isBusy`.
 * - `runBusyTask(asyncFunction)` locks the editor until the function settles,
 *   and resolves its value.
 * - `closeEditor(savedId)` leaves without a question. `savedId` is optional.
 */
export const useEditor = () => useContext(EditorContext);
