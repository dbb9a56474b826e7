import type { Unsubscribe } from '../../src/types/adapters.types';

/** Reports each event once, to the latest listener. Events without a listener wait for one. */
export function createBufferedEmitter<Event>() {
  const bufferedEvents: Event[] = [];
  let currentListener: ((event: Event) => void) | null = null;

  return {
    emit(event: Event): void {
      if (currentListener === null) {
        bufferedEvents.push(event);
      } else {
        currentListener(event);
      }
    },
    subscribe(listener: (event: Event) => void): Unsubscribe {
      currentListener = listener;
      bufferedEvents.splice(0).forEach(event => listener(event));
      return () => {
        if (currentListener === listener) {
          currentListener = null;
        }
      };
    },
  };
}
