import {AppState, type AppStateStatus} from 'react-native';

import type {Lifecycle, LifecycleState} from '../lifecycle';

/** iOS also has `unknown` and `extension`; neither means that the user can see the app. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycle: Lifecycle = {
  getState(): LifecycleState {
    return toLifecycleState(AppState.currentState);
  },

  subscribe(listener: (state: LifecycleState) => void): () => void {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
