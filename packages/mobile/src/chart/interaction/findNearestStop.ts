/** Returns the stop whose `x` is closest to `touchX`, or undefined when there is none. */
export function findNearestStop<Stop extends { x: number }>(stops: Stop[], touchX: number): Stop | undefined {
  'worklet';
  let nearestStop: Stop | undefined;
  for (const stop of stops) {
    if (!nearestStop || Math.abs(stop.x - touchX) < Math.abs(nearestStop.x - touchX)) nearestStop = stop;
  }
  return nearestStop;
}
