import {TextInput} from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web does not implement it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: (): Element | null =>
    document.querySelector('input:focus, textarea:focus'),
});

const MAX_TAP_DISTANCE = 10;
let pointerDownX = 0;

// On a phone a swipe cancels the press under it; a browser still sends the click.
window.addEventListener(
  'pointerdown',
  event => (pointerDownX = event.clientX),
  {capture: true},
);
window.addEventListener(
  'click',
  event => {
    const isPointerClick = event.detail > 0;
    if (
      isPointerClick &&
      Math.abs(event.clientX - pointerDownX) > MAX_TAP_DISTANCE
    ) {
      event.stopPropagation();
    }
  },
  {capture: true},
);

// react-native-web ignores `submitBehavior="submit"` and blurs the input from a timer.
window.addEventListener(
  'keydown',
  ({key, target}) => {
    if (key !== 'Enter' || !(target instanceof HTMLInputElement)) return;
    if (target.enterKeyHint === 'next')
      setTimeout(() => setTimeout(() => target.focus()));
  },
  {capture: true},
);

// A browser scrolls a clipped view to reveal a field that gets focus while its sheet slides in.
window.addEventListener(
  'scroll',
  ({target}) => {
    if (
      target instanceof HTMLDivElement &&
      target.scrollTop !== 0 &&
      getComputedStyle(target).overflowY === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  {capture: true},
);
