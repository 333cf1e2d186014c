import type {Services} from '@/services/services';

import {createFakeArchiver} from './fakeArchiver';
import {
  createFakeAuthenticator,
  type FakeAuthenticator,
} from './fakeAuthenticator';
import {createFakeCamera, type FakeCamera} from './fakeCamera';
import {createFakeClock, type FakeClock} from './fakeClock';
import {createFakeDatePicker} from './fakeDatePicker';
import {createFakeDevice, type FakeDevice} from './fakeDevice';
import {
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from './fakeDocumentPicker';
import {createFakeFileSystem, type FakeFileSystem} from './fakeFileSystem';
import {createFakeImagePicker, type FakeImagePicker} from './fakeImagePicker';
import {
  createFakeImageProcessor,
  type FakeImageProcessor,
} from './fakeImageProcessor';
import {createFakeKeyValueStorage} from './fakeKeyValueStorage';
import {createFakeLifecycle, type FakeLifecycle} from './fakeLifecycle';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakeNotifications';
import {createFakeSharing, type FakeSharing} from './fakeSharing';
import {createFakeSqlEngine, type FakeSqlEngine} from './fakeSqlEngine';
import {createFakeTextReader, type FakeTextReader} from './fakeTextReader';

export interface FakeServices extends Services {
  authenticator: FakeAuthenticator;
  camera: FakeCamera;
  clock: FakeClock;
  device: FakeDevice;
  documentPicker: FakeDocumentPicker;
  fileSystem: FakeFileSystem;
  imagePicker: FakeImagePicker;
  imageProcessor: FakeImageProcessor;
  lifecycle: FakeLifecycle;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  sqlEngine: FakeSqlEngine;
  textReader: FakeTextReader;
}

export function createFakeServices(): FakeServices {
  const fileSystem = createFakeFileSystem();
  return {
    archiver: createFakeArchiver(fileSystem),
    authenticator: createFakeAuthenticator(),
    camera: createFakeCamera(fileSystem),
    clock: createFakeClock(),
    datePicker: createFakeDatePicker(),
    device: createFakeDevice(),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    imagePicker: createFakeImagePicker(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    keyValueStorage: createFakeKeyValueStorage(),
    lifecycle: createFakeLifecycle(),
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(fileSystem),
    sqlEngine: createFakeSqlEngine(),
    textReader: createFakeTextReader(),
  };
}
