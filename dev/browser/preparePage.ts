import { TextInput } from 'react-native';

/** Fills the gaps between react-native-web and a phone. */
export function preparePage(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement('style');
  style.textContent = `
    input, textarea { outline: none; }
    * { scrollbar-width: none; }
  `;
  document.head.append(style);
}
