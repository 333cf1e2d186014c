import type {Services} from '@/services/services';
import {createFakeArchiver} from '@test/fakes/fakeArchiver';
import type {FakeFileSystem} from '@test/fakes/fakeFileSystem';
import {createFakeNotifications} from '@test/fakes/fakeNotifications';

import {authenticator} from './authenticator';
import {createCamera} from './camera';
import {datePicker} from './datePicker';
import {createDevice} from './device';
import {createDocumentPicker} from './documentPicker';
import {createFileSystem} from './fileSystem';
import {createImagePicker} from './imagePicker';
import {createImageProcessor} from './imageProcessor';
import {keyValueStorage} from './keyValueStorage';
import {createLifecycle} from './lifecycle';
import {createSharing} from './sharing';
import {sqlEngine} from './sqlEngine';
import {textReader} from './textReader';

interface BrowserServices extends Services {
  fileSystem: FakeFileSystem;
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const fileSystem = await createFileSystem();
  const lifecycle = createLifecycle();
  return {
    archiver: createFakeArchiver(fileSystem),
    authenticator,
    camera: createCamera(fileSystem),
    clock: {getNow: (): Date => new Date()},
    datePicker,
    device: createDevice(lifecycle),
    documentPicker: createDocumentPicker(fileSystem),
    fileSystem,
    imagePicker: createImagePicker(fileSystem),
    imageProcessor: createImageProcessor(fileSystem),
    keyValueStorage,
    lifecycle,
    notifications: createFakeNotifications(),
    sharing: createSharing(fileSystem),
    sqlEngine,
    textReader,
  };
}
