/** Gives a function that runs each job once the one before it has settled. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return (job) => {
    const run = tail.then(job);
    tail = run.catch(() => {});
    return run;
  };
}
