import { Appearance } from 'react-native';

/** Makes browser inputs behave as a phone's do: no focus ring, and multiline fields that grow. */
const PHONE_INPUT_CSS = `
  input, textarea, select { outline: none; }
  textarea { field-sizing: content; }
`;

export function prepareBrowser(): void {
  // react-native-web does not implement this.
  Appearance.setColorScheme = () => undefined;

  const style = document.createElement('style');
  style.textContent = PHONE_INPUT_CSS;
  document.head.append(style);
}
