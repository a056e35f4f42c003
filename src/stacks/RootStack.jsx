import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import RestoreBackup from '../screens/backup/RestoreBackup';
import SaveBackup from '../screens/backup/SaveBackup';
import SingleGame from '../screens/games/SingleGame';
import Routine from '../screens/routine/Routine';
import RoutineItemEditor from '../screens/routine/RoutineItemEditor';
import Session from '../screens/session/Session';
import AppointmentEditor from '../screens/tools/health/AppointmentEditor';
import MedicationEditor from '../screens/tools/health/MedicationEditor';
import NoteEditor from '../screens/tools/notes/NoteEditor';
import ObjectEditor from '../screens/tools/objects/ObjectEditor';
import PersonEditor from '../screens/tools/people/PersonEditor';
import ContactEditor from '../screens/tools/safety/ContactEditor';
import ContactOrder from '../screens/tools/safety/ContactOrder';
import Welcome from '../screens/welcome/Welcome';
import { selectSettings } from '../store/settingsSlice';
import Tabs from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

// A stray swipe from the edge must not end a game.
const GAME_OPTIONS = { gestureEnabled: false };

/** The welcome card, the tabs, and the screens that cover the tab bar. */
const RootStack = () => {
  const { onboarded } = useSelector(selectSettings);
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {onboarded ? (
        <>
          <Stack.Screen name={ROUTES.TABS} component={Tabs} />
          <Stack.Screen
            name={ROUTES.SESSION}
            component={Session}
            options={GAME_OPTIONS}
          />
          <Stack.Screen
            name={ROUTES.SINGLE_GAME}
            component={SingleGame}
            options={GAME_OPTIONS}
          />
          <Stack.Screen name={ROUTES.PERSON_EDITOR} component={PersonEditor} />
          <Stack.Screen name={ROUTES.OBJECT_EDITOR} component={ObjectEditor} />
          <Stack.Screen
            name={ROUTES.MEDICATION_EDITOR}
            component={MedicationEditor}
          />
          <Stack.Screen
            name={ROUTES.APPOINTMENT_EDITOR}
            component={AppointmentEditor}
          />
          <Stack.Screen name={ROUTES.NOTE_EDITOR} component={NoteEditor} />
          <Stack.Screen
            name={ROUTES.CONTACT_EDITOR}
            component={ContactEditor}
          />
          <Stack.Screen name={ROUTES.CONTACT_ORDER} component={ContactOrder} />
          <Stack.Screen name={ROUTES.ROUTINE} component={Routine} />
          <Stack.Screen
            name={ROUTES.ROUTINE_ITEM_EDITOR}
            component={RoutineItemEditor}
          />
          <Stack.Screen name={ROUTES.SAVE_BACKUP} component={SaveBackup} />
        </>
      ) : (
        <Stack.Screen name={ROUTES.WELCOME} component={Welcome} />
      )}
      {/* A restore can start on the welcome card, and it sets `onboarded`. */}
      <Stack.Screen name={ROUTES.RESTORE_BACKUP} component={RestoreBackup} />
    </Stack.Navigator>
  );
};

export default RootStack;
