import {trackSystemUi} from './trackSystemUi';

const EMPTY_SERVICES = {
  authenticator: {},
  camera: {},
  documentPicker: {},
  imagePicker: {},
  notifications: {},
  sharing: {},
};

/** Returns the dispatched event types, with `call` where the service ran. */
async function listEventTypes(serviceName, methodName, getResult) {
  const eventTypes = [];
  const service = {
    [methodName]: async () => {
      eventTypes.push('call');
      return getResult();
    },
  };
  const trackedServices = trackSystemUi(
    {...EMPTY_SERVICES, [serviceName]: service},
    event => eventTypes.push(event.type),
  );
  await Promise.allSettled([trackedServices[serviceName][methodName]()]);
  return eventTypes;
}

it.each([
  ['authenticator', 'authenticate'],
  ['camera', 'requestPermission'],
  ['documentPicker', 'pickFiles'],
  ['documentPicker', 'saveFile'],
  ['imagePicker', 'pickImage'],
  ['notifications', 'requestPermission'],
  ['sharing', 'shareFile'],
  ['sharing', 'shareText'],
])('reports %s.%s', async (serviceName, methodName) => {
  expect(await listEventTypes(serviceName, methodName, () => null)).toEqual([
    'systemUiOpened',
    'call',
    'systemUiClosed',
  ]);
});

it('reports the close of a call that rejects', async () => {
  const eventTypes = await listEventTypes('sharing', 'shareFile', () =>
    Promise.reject(new Error('share failed')),
  );

  expect(eventTypes.at(-1)).toBe('systemUiClosed');
});
