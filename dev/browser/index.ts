// Installs Fast Refresh, which must precede React.
import 'expo';

import App from '@fullspin/mobile/App';
import { AppRegistry } from 'react-native';

import { browserDevice } from './device';

AppRegistry.registerComponent('Fullspin', () => App);
AppRegistry.runApplication('Fullspin', {
  rootTag: document.getElementById('root'),
  initialProps: { device: browserDevice },
});
