import {Picker} from '@react-native-picker/picker';
import {act, fireEvent, screen} from '@testing-library/react-native';

/** Each render can start another query, so one flush takes several timer turns. */
const FLUSH_TURN_COUNT = 6;

export async function flushUpdates() {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function openTab(name) {
  return pressByRole('tab', new RegExp(`^${name}`));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', {name}), 'valueChange', value);
  await flushUpdates();
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  const picker = screen.UNSAFE_getByType(Picker);
  const item = picker.props.children.find(
    child => child.props.label === optionLabel,
  );
  if (!item)
    throw new Error(
      `fieldLabel ${fieldLabel} has no optionLabel ${optionLabel}`,
    );
  act(() => picker.props.onValueChange(item.props.value));
  await pressButton('Done');
}

export async function selectDate(fieldLabel, date) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await enterText('Date picker', date);
}

export async function emitLifecycleStates(services, ...states) {
  for (const state of states) {
    act(() => services.lifecycle.emit(state));
    await flushUpdates();
  }
}
