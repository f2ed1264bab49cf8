/** An async function that runs once for the process and keeps its result. After a failure the next call tries again. */
export const onceAsync = (run) => {
  let outcome = null;
  return (...args) =>
    (outcome ??= run(...args).catch((error) => {
      outcome = null;
      throw error;
    }));
};
