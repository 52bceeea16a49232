/** Moves `Date` to `timestamp` and stops it there. Timers keep running in real time. */
export function setClock(timestamp: string): void {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));
}
