export interface TaskQueue {
  /** Starts `task` after every earlier task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
      const result = tail.then(task);
      tail = result.catch(() => undefined);
      return result;
    },
  };
}
