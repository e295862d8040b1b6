import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native/createNativeServices';

// babel.config.js validates FOOTING_API_URL and inlines it at bundle time.
const apiUrl = process.env.FOOTING_API_URL.replace(/\/$/, '');
const services = createNativeServices(apiUrl);

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
