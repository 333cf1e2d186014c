import './theme/global.css';

import type {ReactNode} from 'react';

import {BackgroundTasks} from '@/BackgroundTasks';
import {ErrorBoundary} from '@/components/ui';
import {AppLock} from '@/features/lock/presentation/components/AppLock';
import {AppNavigation} from '@/navigation/AppNavigation';
import {AppProviders} from '@/providers/AppProviders';
import {Startup} from '@/providers/Startup';
import type {Services} from '@/services/services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <Startup>
        <ErrorBoundary>
          <BackgroundTasks />
          <AppLock>
            <AppNavigation />
          </AppLock>
        </ErrorBoundary>
      </Startup>
    </AppProviders>
  );
}
