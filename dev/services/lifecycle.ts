import {
  createFakeLifecycle,
  type FakeLifecycle,
} from '@test/fakes/fakeLifecycle';

/** The app is in the background while its tab is hidden or the frame page makes it inert. */
export function createLifecycle(): FakeLifecycle {
  const lifecycle = createFakeLifecycle();
  const frame = window.frameElement;

  function updateState(): void {
    const isHidden = document.hidden || frame?.hasAttribute('inert');
    const state = isHidden ? 'background' : 'active';
    if (state !== lifecycle.getState()) lifecycle.emit(state);
  }

  document.addEventListener('visibilitychange', updateState);
  if (frame) {
    new MutationObserver(updateState).observe(frame, {attributes: true});
  }
  return lifecycle;
}
