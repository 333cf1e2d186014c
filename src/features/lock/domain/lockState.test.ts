import {createLockState, isPromptDue, reduceLockState} from './lockState';

const SYSTEM_UI_OPENED = {type: 'systemUiOpened'};
const SYSTEM_UI_CLOSED = {type: 'systemUiClosed'};
const PROMPT_OPENED = {type: 'promptOpened'};

function changeLifecycle(lifecycleState, timestamp = 0, isLockEnabled = true) {
  return {type: 'lifecycleChanged', lifecycleState, isLockEnabled, timestamp};
}

function closePrompt(result, timestamp = 0) {
  return {type: 'promptClosed', result, timestamp};
}

function reduceFromLaunch(...events) {
  return events.reduce(reduceLockState, createLockState(true, 'active'));
}

function reduceFromUnlocked(...events) {
  return reduceFromLaunch(PROMPT_OPENED, closePrompt('success'), ...events);
}

describe('isLocked', () => {
  it('is true at launch', () => {
    expect(reduceFromLaunch().isLocked).toBe(true);
  });

  it.each([
    ['success', false],
    ['cancelled', true],
    ['failed', true],
  ])('after the result %s is %s', (result, expected) => {
    expect(reduceFromLaunch(PROMPT_OPENED, closePrompt(result)).isLocked).toBe(
      expected,
    );
  });

  it('is true after a return from background', () => {
    expect(
      reduceFromUnlocked(
        changeLifecycle('background'),
        changeLifecycle('active'),
      ).isLocked,
    ).toBe(true);
  });

  it('is false after a return from inactive', () => {
    expect(
      reduceFromUnlocked(changeLifecycle('inactive'), changeLifecycle('active'))
        .isLocked,
    ).toBe(false);
  });

  it('is false in the background when the lock is disabled', () => {
    expect(
      reduceFromUnlocked(changeLifecycle('background', 0, false)).isLocked,
    ).toBe(false);
  });

  it.each([
    [60_000, false],
    [60_001, true],
    [-1, true],
  ])('after %d ms behind system UI is %s', (elapsedMs, expected) => {
    const state = reduceFromUnlocked(
      SYSTEM_UI_OPENED,
      changeLifecycle('background'),
      SYSTEM_UI_CLOSED,
      changeLifecycle('active', elapsedMs),
    );

    expect(state.isLocked).toBe(expected);
  });

  it('is true in the background after system UI has closed', () => {
    expect(
      reduceFromUnlocked(
        SYSTEM_UI_OPENED,
        SYSTEM_UI_CLOSED,
        changeLifecycle('background'),
      ).isLocked,
    ).toBe(true);
  });

  it('is false after a passcode entry that outlasts the grace period', () => {
    const state = reduceFromLaunch(
      PROMPT_OPENED,
      changeLifecycle('background'),
      closePrompt('success', 90_000),
      changeLifecycle('active', 90_100),
    );

    expect(state.isLocked).toBe(false);
  });

  it('is false when the passcode result follows the active state', () => {
    const state = reduceFromLaunch(
      PROMPT_OPENED,
      changeLifecycle('background'),
      changeLifecycle('active', 90_000),
      closePrompt('success', 90_100),
    );

    expect(state.isLocked).toBe(false);
  });

  it('stays false when an earlier prompt fails after the unlock', () => {
    expect(reduceFromUnlocked(closePrompt('failed')).isLocked).toBe(false);
  });
});

describe('isPromptDue', () => {
  it('is true at launch', () => {
    expect(isPromptDue(reduceFromLaunch())).toBe(true);
  });

  it('is false in the background', () => {
    expect(isPromptDue(reduceFromUnlocked(changeLifecycle('background')))).toBe(
      false,
    );
  });

  it.each(['inactive', 'background'])(
    'is false after a cancelled prompt that emitted %s',
    lifecycleState => {
      const state = reduceFromLaunch(
        PROMPT_OPENED,
        changeLifecycle(lifecycleState),
        closePrompt('cancelled'),
        changeLifecycle('active'),
      );

      expect(isPromptDue(state)).toBe(false);
    },
  );

  it('is true again after a prompt that a spurious active state caused', () => {
    const state = reduceFromUnlocked(
      changeLifecycle('background'),
      changeLifecycle('active'),
      PROMPT_OPENED,
      closePrompt('failed'),
      changeLifecycle('background'),
      changeLifecycle('active'),
    );

    expect(isPromptDue(state)).toBe(true);
  });
});
