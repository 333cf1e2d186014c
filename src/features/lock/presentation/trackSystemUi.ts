import type {Services} from '@/services/services';

import type {LockEvent} from '../domain/lockState';

/** Returns `services` with every call that opens system UI reported to the lock. */
export function trackSystemUi(
  services: Services,
  dispatch: (event: LockEvent) => void,
): Services {
  function trackCall<Args extends unknown[], Result>(
    openSystemUi: (...args: Args) => Promise<Result>,
  ): typeof openSystemUi {
    return (...args) => {
      dispatch({type: 'systemUiOpened'});
      return openSystemUi(...args).finally(() =>
        dispatch({type: 'systemUiClosed'}),
      );
    };
  }

  const {
    authenticator,
    camera,
    documentPicker,
    imagePicker,
    notifications,
    sharing,
  } = services;
  return {
    ...services,
    authenticator: {
      ...authenticator,
      authenticate: trackCall(authenticator.authenticate),
    },
    camera: {...camera, requestPermission: trackCall(camera.requestPermission)},
    documentPicker: {
      pickFiles: trackCall(documentPicker.pickFiles),
      saveFile: trackCall(documentPicker.saveFile),
    },
    imagePicker: {pickImage: trackCall(imagePicker.pickImage)},
    notifications: {
      ...notifications,
      requestPermission: trackCall(notifications.requestPermission),
    },
    sharing: {
      shareFile: trackCall(sharing.shareFile),
      shareText: trackCall(sharing.shareText),
    },
  };
}
