export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Creates a FIFO queue with a concurrency of 1. A rejected task does not block later tasks. */
export function createSerialQueue(): Enqueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
