import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import type {Clock} from '../clock';
import type {Services} from '../services';
import {archiver} from './archiver';
import {authenticator} from './authenticator';
import {camera} from './camera';
import {DatePickerDialog} from './DatePickerDialog';
import {createDevice} from './device';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {imagePicker} from './imagePicker';
import {imageProcessor} from './imageProcessor';
import {InlineDatePicker} from './InlineDatePicker';
import {lifecycle} from './lifecycle';
import {mlKitTextReader} from './mlKitTextReader';
import {createNotifications} from './notifications';
import {sharing} from './sharing';
import {createSqlEngine} from './sqlEngine';
import {visionTextReader} from './visionTextReader';

/** Call it once, before the first render. */
export function createNativeServices(): Services {
  const isIos = Platform.OS === 'ios';
  const clock: Clock = {getNow: () => new Date()};

  return {
    archiver,
    authenticator,
    camera,
    clock,
    datePicker: isIos
      ? {presentation: 'inline', View: InlineDatePicker}
      : {presentation: 'dialog', View: DatePickerDialog},
    device: createDevice(),
    documentPicker,
    fileSystem,
    imagePicker,
    imageProcessor,
    keyValueStorage: AsyncStorage,
    lifecycle,
    notifications: createNotifications(clock),
    sharing,
    sqlEngine: createSqlEngine(),
    textReader: isIos ? visionTextReader : mlKitTextReader,
  };
}
