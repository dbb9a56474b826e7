import type { Preview } from './openPreview';

/** Points from the top left corner of the phone's screen. */
type Point = [x: number, y: number];

interface FingerPath {
  from: Point;
  to: Point;
}

const MOVE_EVENT_COUNT = 12;

/** Sends touch events through the DevTools protocol, because Playwright's touchscreen only taps. */
export async function createTouchscreen({ page, phone }: Preview) {
  const session = await page.context().newCDPSession(page);
  const origin = (await phone.screen.boundingBox())!;

  function dispatchTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) {
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({
        id,
        x: origin.x + x,
        y: origin.y + y,
      })),
    });
  }

  async function dragFingers(...paths: FingerPath[]): Promise<void> {
    const getPoints = (fraction: number) =>
      paths.map(({ from, to }): Point => [
        from[0] + (to[0] - from[0]) * fraction,
        from[1] + (to[1] - from[1]) * fraction,
      ]);
    await dispatchTouch('touchStart', getPoints(0));
    for (let step = 1; step <= MOVE_EVENT_COUNT; step++) {
      await dispatchTouch('touchMove', getPoints(step / MOVE_EVENT_COUNT));
    }
    await dispatchTouch('touchEnd', []);
  }

  /** Queues all four events at once, so that machine load cannot separate the taps. */
  async function doubleTapPoint(point: Point): Promise<void> {
    await Promise.all([
      dispatchTouch('touchStart', [point]),
      dispatchTouch('touchEnd', []),
      dispatchTouch('touchStart', [point]),
      dispatchTouch('touchEnd', []),
    ]);
  }

  return { dragFingers, doubleTapPoint };
}
