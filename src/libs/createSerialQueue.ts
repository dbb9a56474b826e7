/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return function runSerially<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const runTask = () => task();
    const result = previousTask.then(runTask, runTask);
    previousTask = result;
    return result;
  };
}
