/**
 * Returns a function that runs `task`, one run at a time. Each call resolves after a run that
 * began after the call; calls that arrive during one run share the next.
 */
export function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function startRun(): Promise<void> {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
