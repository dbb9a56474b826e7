import { add, type Duration } from 'date-fns';

export function createFakeClock() {
  let now = new Date(2027, 0, 8, 12);

  return {
    getNow: () => new Date(now),
    setNow(date: Date): void {
      now = new Date(date);
    },
    advanceTime(duration: Duration): void {
      now = add(now, duration);
    },
  };
}
