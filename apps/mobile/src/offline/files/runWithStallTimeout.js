import { AppState } from 'react-native';

export const STALL_TIMEOUT_MS = 30_000;

/**
 * Runs `task(taskSignal, reportProgress)`. `taskSignal` aborts with `signal`, or after
 * `STALL_TIMEOUT_MS` in the foreground without progress. Time in the background does not count,
 * because iOS continues a download there without delivering progress events.
 */
export async function runWithStallTimeout(signal, task) {
  const controller = new AbortController();
  const abortTask = () => controller.abort();
  let stallTimer;

  function restartTimer() {
    clearTimeout(stallTimer);
    if (AppState.currentState !== 'background') {
      stallTimer = setTimeout(abortTask, STALL_TIMEOUT_MS);
    }
  }

  if (signal.aborted) {
    abortTask();
  }
  signal.addEventListener('abort', abortTask);
  const appStateSubscription = AppState.addEventListener('change', restartTimer);
  restartTimer();
  try {
    return await task(controller.signal, restartTimer);
  } finally {
    clearTimeout(stallTimer);
    appStateSubscription.remove();
    signal.removeEventListener('abort', abortTask);
  }
}
