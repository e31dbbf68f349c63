/** Runs a job once the earlier ones have settled, and resolves to whether it succeeded. */
export type Queue = (job: () => Promise<unknown>) => Promise<boolean>;

/** Keeps calls to the system in order, so that a quick start and stop can't cross. */
export function createQueue(): Queue {
  let last = Promise.resolve(true);
  return (job) => {
    last = last.then(job).then(
      () => true,
      () => false,
    );
    return last;
  };
}
