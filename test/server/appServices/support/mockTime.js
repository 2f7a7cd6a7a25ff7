// The clock and timers that services/ sees in these tests. See moduleHooks.js.

const timers = new Set();
let nowMs = 0;

class MockDate extends Date {
  static now() {
    return nowMs;
  }
}

function addTimer(callback, delayMs, intervalMs) {
  const timer = { callback, dueAt: nowMs + delayMs, intervalMs };
  timers.add(timer);
  return timer;
}

function fireTimer(timer) {
  if (timer.intervalMs) timer.dueAt = nowMs + timer.intervalMs;
  else timers.delete(timer);
  timer.callback();
}

export { MockDate as Date };
export const setTimeout = (callback, delayMs) => addTimer(callback, delayMs, null);
export const setInterval = (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs);
export const clearTimeout = (timer) => timers.delete(timer);
export const clearInterval = clearTimeout;

export const mockTime = {
  now: () => new Date(nowMs),

  reset(instant) {
    timers.clear();
    nowMs = new Date(instant).getTime();
  },

  /** Moves the clock without firing timers, as happens to a suspended app. */
  skip(durationMs) {
    nowMs += durationMs;
  },

  /** Fires the timers due within `durationMs` in order, awaiting `waitForIdle` around each. */
  async advance(durationMs, waitForIdle) {
    const endMs = nowMs + durationMs;
    for (;;) {
      await waitForIdle();
      const [timer] = [...timers].sort((first, second) => first.dueAt - second.dueAt);
      if (!timer || timer.dueAt > endMs) break;
      nowMs = Math.max(nowMs, timer.dueAt);
      fireTimer(timer);
    }
    nowMs = endMs;
  },
};
