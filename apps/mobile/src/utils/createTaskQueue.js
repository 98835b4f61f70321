/** Returns `enqueueTask(task)`, which runs `task` after all earlier tasks have settled. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();

  return function enqueueTask(task) {
    lastResult = Promise.allSettled([lastResult]).then(() => task());
    return lastResult;
  };
}
