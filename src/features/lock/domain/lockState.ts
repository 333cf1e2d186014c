import type {AuthenticationResult} from '@/services/authenticator';
import type {LifecycleState} from '@/services/lifecycle';

const SYSTEM_UI_GRACE_PERIOD_MS = 60_000;

export interface LockState {
  isLocked: boolean;
  lifecycleState: LifecycleState;
  /** `due` starts the one automatic prompt as soon as the app is active. */
  prompt: 'due' | 'open' | AuthenticationResult;
  /** Pickers, share sheets and permission dialogs that the app has open. */
  systemUiCount: number;
  /** When the app went to the background behind system UI, in epoch milliseconds. */
  gracePeriodStart: number | null;
}

export type LockEvent =
  | {
      type: 'lifecycleChanged';
      lifecycleState: LifecycleState;
      isLockEnabled: boolean;
      timestamp: number;
    }
  | {type: 'systemUiOpened'}
  | {type: 'systemUiClosed'}
  | {type: 'promptOpened'}
  | {type: 'promptClosed'; result: AuthenticationResult; timestamp: number};

export function createLockState(
  isLockEnabled: boolean,
  lifecycleState: LifecycleState,
): LockState {
  return {
    isLocked: isLockEnabled,
    lifecycleState,
    prompt: 'due',
    systemUiCount: 0,
    gracePeriodStart: null,
  };
}

function lockApp(state: LockState): LockState {
  return {...state, isLocked: true, prompt: 'due', gracePeriodStart: null};
}

/** Android reports system UI, including the passcode screen, as background. */
function enterBackground(state: LockState, timestamp: number): LockState {
  if (state.systemUiCount === 0 && state.prompt !== 'open')
    return lockApp(state);
  return {...state, gracePeriodStart: state.gracePeriodStart ?? timestamp};
}

function enterForeground(state: LockState, timestamp: number): LockState {
  if (state.gracePeriodStart === null) return state;
  // Android never answers a prompt that starts as the app leaves; `cancelled` offers a retry.
  if (state.prompt === 'open')
    return {...state, prompt: 'cancelled', gracePeriodStart: null};
  const elapsedMs = timestamp - state.gracePeriodStart;
  // A negative duration means that the device clock was set back.
  if (elapsedMs < 0 || elapsedMs > SYSTEM_UI_GRACE_PERIOD_MS)
    return lockApp(state);
  return {...state, gracePeriodStart: null};
}

export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'lifecycleChanged': {
      const {lifecycleState, isLockEnabled, timestamp} = event;
      const nextState = {...state, lifecycleState};
      if (!isLockEnabled) return {...nextState, gracePeriodStart: null};
      if (lifecycleState === 'background')
        return enterBackground(nextState, timestamp);
      if (lifecycleState === 'active')
        return enterForeground(nextState, timestamp);
      return nextState;
    }
    case 'systemUiOpened':
      return {...state, systemUiCount: state.systemUiCount + 1};
    case 'systemUiClosed':
      return {...state, systemUiCount: state.systemUiCount - 1};
    case 'promptOpened':
      return {...state, prompt: 'open'};
    case 'promptClosed':
      return {
        ...state,
        isLocked: state.isLocked && event.result !== 'success',
        prompt: event.result,
        // Time spent in the prompt does not count toward the grace period.
        gracePeriodStart:
          state.gracePeriodStart === null ? null : event.timestamp,
      };
  }
}

export function isPromptDue({
  isLocked,
  lifecycleState,
  prompt,
}: LockState): boolean {
  return isLocked && lifecycleState === 'active' && prompt === 'due';
}
