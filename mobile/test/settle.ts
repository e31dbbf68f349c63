/** Lets pending promises run, with no timer. */
export async function settle() {
  for (let turn = 0; turn < 200; turn++) await Promise.resolve();
}
