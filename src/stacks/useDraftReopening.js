import { useDispatch, useSelector } from 'react-redux';
import { EDITOR_ROUTES_BY_TABLE, ROUTES } from '../constants/routes';
import { useServices } from '../context/ServicesContext';
import { claimDraft } from '../operations/drafts';
import { selectSettings } from '../store/settingsSlice';

const LIST_ROUTES_BY_TABLE = {
  people: { name: ROUTES.PEOPLE },
  objectPlaces: { name: ROUTES.OBJECTS },
  medications: { name: ROUTES.HEALTH, params: { section: 'medications' } },
  appointments: { name: ROUTES.HEALTH, params: { section: 'appointments' } },
  notes: { name: ROUTES.NOTES },
  emergencyContacts: { name: ROUTES.SAFETY },
  emergencyCards: { name: ROUTES.EMERGENCY_CARD },
  routineItems: { name: ROUTES.ROUTINE },
};

/**
 * Returns a function that opens the stored draft, if any, in its editor. The
 * record's list goes under the editor, so that saving shows the saved row.
 */
export const useDraftReopening = navigationRef => {
  const dispatch = useDispatch();
  const { logger } = useServices();
  // The editors' routes exist only after onboarding.
  const isOnboarded = useSelector(state => selectSettings(state).onboarded);

  return async () => {
    const draft =
      isOnboarded && (await dispatch(claimDraft()).catch(logger.logError));
    if (draft) {
      const listRoute = LIST_ROUTES_BY_TABLE[draft.table];
      navigationRef.navigate(listRoute.name, listRoute.params);
      navigationRef.navigate(EDITOR_ROUTES_BY_TABLE[draft.table], {
        ...draft.routeParams,
        draftValues: draft.values,
      });
    }
  };
};
