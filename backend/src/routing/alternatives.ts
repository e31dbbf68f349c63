import { MAX_ROUTES, rulerAt, type LngLat } from "@elseway/shared";
import type { Course } from "./course";

/** An alternative shares at most this much of its length with any quicker route. */
const MAX_SHARED_FRACTION = 0.8;
const MAX_SLOWDOWN = 1.5;
/** On a short trip, an alternative may be this much slower whatever the ratio. */
const TOLERATED_DELAY_SECONDS = 180;

/** The point's microdegrees in one number. Keys repeat only 67° apart, further than any route. */
function keyOf([lng, lat]: LngLat): number {
  return (Math.round(lng * 1e6) % 2 ** 26) * 2 ** 26 + (Math.round(lat * 1e6) % 2 ** 26);
}

/** How much of a line, from 0 to 1, runs along another line of the same graph. */
export function sharedFraction(line: readonly LngLat[], other: readonly LngLat[]): number {
  const ruler = rulerAt(line[0][1]);
  const otherPoints = new Set(other.map(keyOf));
  const isShared = line.map((point) => otherPoints.has(keyOf(point)));
  let [shared, total] = [0, 0];
  for (let index = 1; index < line.length; index++) {
    const meters = ruler.distance(line[index - 1], line[index]);
    total += meters;
    if (isShared[index - 1] && isShared[index]) shared += meters;
  }
  return total > 0 ? shared / total : 1;
}

/** The routes worth offering, quickest first. Valhalla orders its own by cost, which is not time. */
export function chooseCourses(courses: readonly Course[]): Course[] {
  const byTime = [...courses].sort((a, b) => a.route.duration - b.route.duration);
  const quickest = byTime[0].route.duration;
  const maxSeconds = Math.max(quickest * MAX_SLOWDOWN, quickest + TOLERATED_DELAY_SECONDS);
  const chosen: Course[] = [];
  for (const course of byTime.filter(({ route }) => route.duration <= maxSeconds)) {
    const differs = ({ line }: Course): boolean =>
      sharedFraction(course.line, line) <= MAX_SHARED_FRACTION;
    if (chosen.every(differs)) chosen.push(course);
  }
  return chosen.slice(0, MAX_ROUTES);
}
