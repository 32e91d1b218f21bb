/** Runs task after every earlier task has settled. A task must not await its own queue. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    // The caller receives the rejection through result.
    tail = result.catch(() => undefined);
    return result;
  };
}
