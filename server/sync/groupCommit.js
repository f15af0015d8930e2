/**
 * Waiting for the disk is most of a small write's cost, so writes that arrive together
 * share one commit. Each has a savepoint of its own, and none is answered before the commit.
 */
export function createGroupCommit(db) {
  let waiting = [];
  const inSavepoint = db.transaction((work) => work());

  const runAll = db.transaction((jobs) =>
    jobs.map(({ work, resolve, reject }) => {
      try {
        const result = inSavepoint(work);
        return () => resolve(result);
      } catch (error) {
        // Some faults, such as a full disk, roll the whole transaction back.
        if (!db.inTransaction) throw error;
        return () => reject(error);
      }
    }),
  );

  function flush() {
    const jobs = waiting;
    waiting = [];
    try {
      runAll.immediate(jobs).forEach((answer) => answer());
    } catch (error) {
      jobs.forEach(({ reject }) => reject(error));
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
    });
}
