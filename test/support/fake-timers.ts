export function hasFakeTimers() {
  // Jest has no API for this. Only its fake setTimeout has a clock property.
  return 'clock' in setTimeout;
}

/**
 * The returned function gives the milliseconds by which Jest's fake timers have since advanced.
 * Each jest.useFakeTimers call, as in renderRouter, installs a new performance.now that starts at
 * 0, so the readings of every installed one are summed.
 */
export function startFakeStopwatch() {
  const clockReaders = new Set<() => number>();
  function readTotalMs() {
    if (hasFakeTimers()) clockReaders.add(performance.now);
    return [...clockReaders].reduce((total, readClock) => total + readClock(), 0);
  }
  const initialMs = readTotalMs();
  return () => readTotalMs() - initialMs;
}
