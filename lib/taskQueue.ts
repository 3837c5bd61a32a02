export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejected task does not block later ones. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
