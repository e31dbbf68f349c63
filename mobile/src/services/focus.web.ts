/** Moves the keyboard's focus into a dialog, and returns what hands it back. */
export function focusDialog(dialog: HTMLElement): () => void {
  const opener = document.activeElement as HTMLElement | null;
  dialog.focus({ preventScroll: true });
  // The opener can't take focus until the screen under the dialog is in reach again.
  return () => requestAnimationFrame(() => opener?.focus({ preventScroll: true }));
}
