import { cheapest, metersBetween, type LatLng } from "@elseway/shared";
import type { Course } from "./course";
import type { Motion } from "./motion";
import { passesNear, type Pass } from "./passes";
import { facesAway, misfitOf } from "./position";
import { isGood } from "./rules";

const NOISE_METERS = 20;
/** Round a corner, the route is longer than the straight line between two fixes. */
const BEND_ALLOWANCE = 1.5;

/** A run of fixes along some part of the route, in its direction. */
export interface Run {
  fixes: number;
  fromMeters: number;
  alongMeters: number;
  last: LatLng;
}

/**
 * Lengthens the run with a fix, starts another, or ends it. A standing fix doesn't lengthen it, and
 * a poor one doesn't end it.
 */
export function extendRun(
  run: Run | null,
  motion: Motion,
  { line, rules }: Course,
  limitMeters: number,
): Run | null {
  const stretch = { fromMeters: 0, toMeters: limitMeters };
  const passes = passesNear(line, motion, rules.rejoinMeters, stretch);
  const misfit = (pass: Pass): number => misfitOf(pass, motion, rules);

  if (run) {
    const mostGainMeters = metersBetween(run.last, motion) * BEND_ALLOWANCE + NOISE_METERS;
    const onward = passes.filter((pass) => {
      const gainMeters = pass.alongMeters - run.alongMeters;
      return gainMeters > -NOISE_METERS && gainMeters < mostGainMeters && !facesAway(motion, pass);
    });
    const next = cheapest(onward, misfit);
    if (next && motion.heading !== null) {
      return { ...run, fixes: run.fixes + 1, alongMeters: next.alongMeters, last: motion };
    }
    if (next || !isGood(motion)) return run;
  }

  // The first fix may point anywhere: it is often taken while turning onto the route.
  const first = cheapest(passes, misfit);
  if (!first) return null;
  return { fixes: 1, fromMeters: first.alongMeters, alongMeters: first.alongMeters, last: motion };
}
