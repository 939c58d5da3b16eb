import type { TextInputProps } from 'react-native';

/** Returns the props with which Return calls `onNext` and leaves the keyboard open. */
export function getReturnKeyProps(onNext: (() => void) | undefined): TextInputProps {
  return onNext ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } : {};
}
