import type {Archiver} from './archiver';
import type {Authenticator} from './authenticator';
import type {Camera} from './camera';
import type {Clock} from './clock';
import type {DatePicker} from './datePicker';
import type {Device} from './device';
import type {DocumentPicker} from './documentPicker';
import type {FileSystem} from './fileSystem';
import type {ImagePicker} from './imagePicker';
import type {ImageProcessor} from './imageProcessor';
import type {KeyValueStorage} from './keyValueStorage';
import type {Lifecycle} from './lifecycle';
import type {Notifications} from './notifications';
import type {Sharing} from './sharing';
import type {SqlEngine} from './sql';
import type {TextReader} from './textReader';

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  archiver: Archiver;
  authenticator: Authenticator;
  camera: Camera;
  clock: Clock;
  datePicker: DatePicker;
  device: Device;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  keyValueStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  notifications: Notifications;
  sharing: Sharing;
  sqlEngine: SqlEngine;
  textReader: TextReader;
}
