import { TextInput } from 'react-native';

/** Fills the gaps between react-native-web and a phone. */
export function preparePage(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement('style');
  style.textContent = `
    input, textarea { outline: none; }
    /* A covered screen keeps its layout, as on a phone. Without one, FlashList mounts every row. */
    [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
    textarea { field-sizing: content; }
    /* A phone applies thumbColor to a switch that is on, too. */
    div:has(> input[role='switch']) > div:nth-child(2) { background-color: white !important; }
    * { scrollbar-width: none; }
  `;
  document.head.append(style);
}
