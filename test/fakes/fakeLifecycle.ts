import type {Lifecycle, LifecycleState} from '@/services/lifecycle';

type LifecycleListener = (state: LifecycleState) => void;

export interface FakeLifecycle extends Lifecycle {
  emit(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<LifecycleListener>();
  let currentState: LifecycleState = 'active';
  return {
    getState(): LifecycleState {
      return currentState;
    },

    subscribe(listener: LifecycleListener): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    emit(state: LifecycleState): void {
      currentState = state;
      for (const listener of [...listeners]) listener(state);
    },
  };
}
