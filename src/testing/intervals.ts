import { act } from '@testing-library/react-native';

interface IntervalSpy {
  /** The callbacks of this test's running intervals of `intervalMs`. */
  listIntervalCallbacks(intervalMs: number): (() => void)[];
  fireIntervals(intervalMs: number): Promise<void>;
}

/** Lets the tests of the calling file fire intervals early. Timers keep running in real time. */
export function spyOnIntervals(): IntervalSpy {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const clearIntervalSpy = jest.spyOn(globalThis, 'clearInterval');

  beforeEach(() => {
    setIntervalSpy.mockClear();
    clearIntervalSpy.mockClear();
  });

  function listIntervalCallbacks(intervalMs: number): (() => void)[] {
    const clearedTimers = clearIntervalSpy.mock.calls.map(([timer]) => timer);
    const { calls, results } = setIntervalSpy.mock;
    return calls
      .filter(([, delayMs], index) => {
        return delayMs === intervalMs && !clearedTimers.includes(results[index].value);
      })
      .map(([callback]) => callback);
  }

  return {
    listIntervalCallbacks,
    fireIntervals: (intervalMs) =>
      act(async () => listIntervalCallbacks(intervalMs).forEach((callback) => callback())),
  };
}
