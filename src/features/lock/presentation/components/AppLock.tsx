import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {ContentCoveredContext} from '@/providers/ContentCoveredContext';
import {ServicesContext} from '@/providers/ServicesContext';

import {useLock} from '../hooks/useLock';
import {LockScreen} from '../screens/LockScreen';
import {PrivacyCover} from './PrivacyCover';

/** Hides `children` without unmounting them, so a half-typed form survives the lock. */
export function AppLock({children}: PropsWithChildren): ReactNode {
  const {state, isCovered, trackedServices, unlockApp} = useLock();

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={{flex: 1, opacity: isCovered ? 0 : 1}}>
        <ServicesContext value={trackedServices}>
          <ContentCoveredContext value={isCovered}>
            {children}
          </ContentCoveredContext>
        </ServicesContext>
      </View>
      {isCovered && (
        <PrivacyCover>
          {state.isLocked && (
            <LockScreen prompt={state.prompt} onRetry={unlockApp} />
          )}
        </PrivacyCover>
      )}
    </>
  );
}
