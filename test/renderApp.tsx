import {render} from '@testing-library/react-native';

import {App} from '@/App';
import {openDatabase} from '@/database/database';
import {SETTINGS_STORAGE_KEY} from '@/store/settingsStore';

import {createFakeServices} from './fakes/createFakeServices';
import {flushUpdates} from './interactions';

/**
 * Launches the whole app on fakes, fake timers and real SQLite. `seed(database, services)` runs before the
 * launch. The returned `database` shares the app's connection.
 */
export async function renderApp({
  services = createFakeServices(),
  settings,
  seed,
} = {}) {
  const connection = await services.sqlEngine.openConnection();
  const sharedConnection = {...connection, close: async () => {}};
  const sqlEngine = {openConnection: async () => sharedConnection};
  const database = await openDatabase(sqlEngine);
  await seed?.(database, services);
  if (settings) {
    await services.keyValueStorage.setItem(
      SETTINGS_STORAGE_KEY,
      JSON.stringify(settings),
    );
  }

  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const app = <App services={{...services, sqlEngine}} />;
  let view = render(app);
  await flushUpdates();

  async function relaunchApp() {
    view.unmount();
    view = render(app);
    await flushUpdates();
  }

  return {services, database, relaunchApp};
}
