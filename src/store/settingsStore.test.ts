import {createSettingsStore} from './settingsStore';

function createStorage(storedJson = null) {
  return {
    getItem: async () => storedJson,
    setItem: async (_key, json) => {
      storedJson = json;
    },
  };
}

it('loads the settings that an earlier store saved', async () => {
  const storage = createStorage();
  await createSettingsStore(storage)
    .getState()
    .saveSettings({monthStartDay: 25});
  const store = createSettingsStore(storage);

  await store.getState().loadSettings();

  expect(store.getState().settings.monthStartDay).toBe(25);
});

it('uses the default for a setting that was never stored', async () => {
  const store = createSettingsStore(createStorage('{"lockEnabled":true}'));

  await store.getState().loadSettings();

  expect(store.getState().settings.appearance).toBe('system');
});

it('reverts a change whose write fails', async () => {
  const store = createSettingsStore({
    setItem: () => Promise.reject(new Error('disk full')),
  });

  await expect(
    store.getState().saveSettings({lockEnabled: true}),
  ).rejects.toThrow('disk full');

  expect(store.getState().settings.lockEnabled).toBe(false);
});

it('reverts two overlapping changes when both writes fail', async () => {
  const store = createSettingsStore({
    setItem: () => Promise.reject(new Error('disk full')),
  });
  const {saveSettings} = store.getState();

  await Promise.allSettled([
    saveSettings({lockEnabled: true}),
    saveSettings({lastTab: 'Fridge'}),
  ]);

  expect(store.getState().settings).toMatchObject({
    lockEnabled: false,
    lastTab: 'Ledger',
  });
});

it.each(['{"lockEna', '{"monthStartDay":99}'])(
  'enables the lock when the stored value is the corrupt %s',
  async storedJson => {
    const store = createSettingsStore(createStorage(storedJson));

    await store.getState().loadSettings();

    expect(store.getState().settings.lockEnabled).toBe(true);
  },
);
