import {TextInput} from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web does not implement it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: (): Element | null =>
    document.querySelector('input:focus, textarea:focus'),
});
