/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    startTimer(resolve, delayMs, signal);
  });
}

/** Settles as `promise` does, or resolves to null after `timeoutMs` or when `signal` aborts. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = startTimer(() => resolve(null), timeoutMs, signal);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}

/** Calls `onEnd` after `delayMs` or when `signal` aborts. Returns the cancel function. */
function startTimer(onEnd: () => void, delayMs: number, signal: AbortSignal): () => void {
  const timer = setTimeout(endTimer, delayMs);
  signal.addEventListener('abort', endTimer);
  if (signal.aborted) {
    endTimer();
  }
  return cancelTimer;

  function cancelTimer(): void {
    clearTimeout(timer);
    signal.removeEventListener('abort', endTimer);
  }

  function endTimer(): void {
    cancelTimer();
    onEnd();
  }
}
