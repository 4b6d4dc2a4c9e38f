/** How far a card must travel, in points, for its stamp to be solid and a release to count. */
export const COMMIT_DISTANCE = 96;

const SHORTEST_FLICK = 32;
const COAST_SECONDS = 0.12;

/** Yes, no, or neither for a card that should return: judged by where it would coast to. */
export function answerOnRelease(distance: number, speed: number) {
  'worklet';
  const side = Math.sign(distance);
  const reach = (distance + speed * COAST_SECONDS) * side;
  return Math.abs(distance) >= SHORTEST_FLICK && reach >= COMMIT_DISTANCE
    ? side > 0
    : undefined;
}
