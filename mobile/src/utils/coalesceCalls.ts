/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one further run, so each
 * caller awaits a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  const runTask = (): Promise<void> => {
    isRunQueued = false;
    return task();
  };

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(runTask, runTask);
    }
    return latestRun;
  };
}
