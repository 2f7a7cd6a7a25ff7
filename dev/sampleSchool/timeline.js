/** Runs scheduled actions in chronological order, with `clock` set to each action's instant. */
export function createTimeline(startInstant) {
  const actionsByEpochMs = new Map();
  let currentInstant = startInstant;

  function setTime(instant) {
    currentInstant = new Date(instant);
  }

  function schedule(instant, action) {
    const epochMs = instant.getTime();
    actionsByEpochMs.set(epochMs, [...(actionsByEpochMs.get(epochMs) ?? []), action]);
  }

  /** Actions that share an instant run concurrently. Those after `endInstant` never run. */
  async function runUntil(endInstant) {
    const dueTimes = [...actionsByEpochMs.keys()].filter((epochMs) => epochMs <= endInstant);
    for (const epochMs of dueTimes.sort((first, second) => first - second)) {
      setTime(epochMs);
      await Promise.all(actionsByEpochMs.get(epochMs).map((action) => action()));
    }
  }

  return { clock: { now: () => currentInstant }, setTime, schedule, runUntil };
}
