export interface TaskQueue {
  /** Runs `task` after every task enqueued before it has settled. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** Uses no timers, so it keeps running while Android has stopped them. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    enqueueTask(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
  };
}
