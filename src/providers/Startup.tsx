import {useQuery} from '@tanstack/react-query';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorScreen} from '@/components/ui';
import {openDatabase, type Database} from '@/database/database';
import {NewerSchemaError} from '@/database/migrateDatabase';
import {loadFonts} from '@/theme/loadFonts';
import {resetDirectory} from '@/utils/resetDirectory';

import {DatabaseContext} from './DatabaseContext';
import {useServices} from './ServicesContext';
import {useSettingsStore} from './SettingsProvider';

/** Renders `children` only after the settings, including the lock flag, and the database load. */
export function Startup({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const {device, fileSystem, sqlEngine} = useServices();
  const {loadSettings} = useSettingsStore().getState();

  async function startApp(): Promise<Database> {
    await Promise.all([
      loadFonts(),
      loadSettings(),
      // A full disk must not keep the user from reading or deleting records.
      resetDirectory(fileSystem, fileSystem.temporaryDirectory).catch(
        () => undefined,
      ),
    ]);
    return openDatabase(sqlEngine);
  }

  const {
    data: database,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['startup'],
    queryFn: startApp,
    // Invalidation after a mutation skips a static query.
    staleTime: 'static',
  });

  useEffect(() => {
    if (!isPending) device.hideLaunchScreen();
  }, [device, isPending]);

  if (isPending) return null;
  if (error) {
    return (
      <ErrorScreen
        title={t('errors.startupTitle')}
        message={t(
          error instanceof NewerSchemaError
            ? 'errors.newerSchemaMessage'
            : 'errors.startupMessage',
        )}
        error={error}
        onRetry={() => refetch()}
      />
    );
  }
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
