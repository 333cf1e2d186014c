// nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import {App} from './src/App';
import {createNativeServices} from './src/services/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

// Registers the component as "main", the name that both native projects load.
registerRootComponent(Root);
