import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import settings from './settings.json';
import { nativeServices } from './src/services/native';
import { registerBackgroundTasks } from './src/services/native/backgroundTasks';
import { checkSettings } from './src/services/native/settings';

registerBackgroundTasks();

const services = nativeServices(checkSettings(settings));

const Tallyfork = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Tallyfork);
