// Runs screens on NativeWind's native runtime, with the phone's styles.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
injectData(JSON.parse(process.env.COMPILED_STYLES));
