import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import './global.css';
import { registerReminderRenewal } from './src/operations/reminder';
import { createNativeServices } from './src/services';

const services = createNativeServices();
const Root = () => <App services={services} />;

registerReminderRenewal(services);
AppRegistry.registerComponent(appName, () => Root);
