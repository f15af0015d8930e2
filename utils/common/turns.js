/** Runs async jobs one at a time. A job that fails does not stop the next. */
export function createTurns() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
