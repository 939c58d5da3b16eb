import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

export const user = userEvent.setup({
  advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs),
});

/** Advances the fake clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last match, which is the topmost when a dialog repeats a label of its screen. */
export async function pressByRole(role: string, name: Name) {
  const elements = await screen.findAllByRole(role, { name });
  await user.press(elements[elements.length - 1]);
  await advanceTime(0);
}

export function pressButton(name: Name) {
  return pressByRole('button', name);
}

export function pressTab(name: Name) {
  return pressByRole('tab', name);
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Chooses an option of a `SelectField` through the native picker's change event. */
export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  const option = picker.props.children.find(({ props }) => props.label === optionLabel);
  fireEvent(picker, 'valueChange', option.props.value);
  await advanceTime(0);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Performs a screen reader's custom action, the accessible form of a drag or swipe. */
export async function performAccessibilityAction(name: Name, actionName: string) {
  const element = await screen.findByRole('button', { name });
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

/** Matches an accessible name that starts with `prefix`. */
export function matchPrefix(prefix: string) {
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

export async function openLesson(title: string) {
  await pressButton(matchPrefix(`${title},`));
  await screen.findByRole('tab', { name: 'Plan' });
}
