const DISMISS_DISTANCE = 100;
/** Points per second. */
const DISMISS_VELOCITY = 800;

/** Whether a finished downward drag was long or fast enough to close its view. */
export function isDismissGesture(
  distanceY: number,
  velocityY: number,
): boolean {
  'worklet';
  return (
    distanceY > DISMISS_DISTANCE ||
    (distanceY > 0 && velocityY > DISMISS_VELOCITY)
  );
}
