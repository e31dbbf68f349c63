import { AccessibilityInfo, Keyboard, type View } from "react-native";

/** Draws the user to a dialog, clear of the keyboard. Where focus moves, returns what undoes it. */
export function focusDialog(_dialog: View, label: string): (() => void) | undefined {
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(label);
  return undefined;
}
