// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createDevicePlatform} from './services/device';
import {deviceComponents} from './services/device/components';

const platform = createDevicePlatform();

function DeviceApp() {
  return <App platform={platform} components={deviceComponents} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
