import {BackupScreen} from './screens/BackupScreen';
import {DeleteAllScreen} from './screens/DeleteAllScreen';
import {RestoreScreen} from './screens/RestoreScreen';

export const BACKUP_ROUTES = {
  Backup: BackupScreen,
  Restore: RestoreScreen,
  DeleteAll: DeleteAllScreen,
};
