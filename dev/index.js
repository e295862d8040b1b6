import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/services/native/createNativeServices';
import {DevMenuModal} from './panel/DevMenuModal';
import {DevEnvironment} from './shell/DevEnvironment';
import {DevShell} from './shell/DevShell';

// Babel inlines both variables from Metro's environment.
const apiHost = process.env.API_HOST ?? '127.0.0.1';
const apiPort = process.env.API_PORT ?? '8000';

const environment = new DevEnvironment(
  createNativeServices(`http://${apiHost}:${apiPort}`),
  createAsyncStorage('footing-dev'),
);

function DevApp() {
  return (
    <>
      <DevShell environment={environment} />
      <DevMenuModal environment={environment} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => DevApp);
