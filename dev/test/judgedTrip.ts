import type { LatLng, RouteOption, TravelMode } from "@elseway/shared";
import { lineOf } from "@/lib/guidance/line";
import { REROUTING_TEXT } from "@/lib/guidance/speechText";
import type { Api } from "@/services/types";
import { openSimulatedPhone } from "./simulatedPhone";

const NOISE_METERS = 5;
/** No simulated traveller is slower, so a trip that takes longer is stuck. */
const SLOWEST_MPS = 1;
const SPARE_SECONDS = 3600;

export interface TripSetup {
  route: RouteOption;
  mode: TravelMode;
  pin?: LatLng;
  routes: Api["routes"];
  seed: number;
  /** How far along the route to take a wrong turn. */
  wrongTurnAtMeters?: number;
}

export interface Verdict {
  tookWrongTurn: boolean;
  maneuvers: number;
  /** Empty for a flawless trip. */
  faults: string[];
}

/** Listens as the traveller would, knowing only the route, their true place on it and the words. */
function createListener(): {
  hear(text: string, route: RouteOption, alongMeters: number): void;
  reach(route: RouteOption, alongMeters: number): void;
  tally: { reached: number; unspoken: string[] };
} {
  const notes = new Map<RouteOption, { heard: Set<number>; next: number }>();
  const tally = { reached: 0, unspoken: [] as string[] };

  function reach(route: RouteOption, alongMeters: number): { heard: Set<number>; next: number } {
    const note = notes.get(route) ?? { heard: new Set<number>(), next: 1 };
    notes.set(route, note);
    for (; note.next < route.steps.length - 1; note.next++) {
      const step = route.steps[note.next];
      if (lineOf(route).cumulativeMeters[step.pointIndex] >= alongMeters) break;
      tally.reached++;
      if (!note.heard.has(note.next)) tally.unspoken.push(`step ${note.next}, ${step.instruction}`);
    }
    return note;
  }

  return {
    tally,
    reach,
    hear(text, route, alongMeters) {
      const { heard, next } = reach(route, alongMeters);
      const words = text.toLowerCase();
      // The app's position can be a step behind or ahead of the true one.
      for (const index of [next - 1, next, next + 1]) {
        const instruction = route.steps[index]?.instruction.toLowerCase();
        if (!instruction || !words.includes(instruction)) continue;
        const chained = words.slice(words.indexOf(instruction)).split(", then ").length - 1;
        for (let offset = 0; offset <= chained; offset++) heard.add(index + offset);
        if (index === next) break;
      }
    },
  };
}

/** Follows the app's directions with noisy GPS, and holds what it did against the true trip. */
export async function judgeTrip(setup: TripSetup): Promise<Verdict> {
  const listener = createListener();
  const spoken: string[] = [];
  const phone = await openSimulatedPhone({
    routes: setup.routes,
    seed: setup.seed,
    controls: { noiseMeters: NOISE_METERS, tunnelsBlockSignal: false },
    onSpeech: (text) => spoken.push(text),
  });
  const { simulator, stores } = phone;
  let { wrongTurnAtMeters = Infinity } = setup;
  let tookWrongTurn = false;
  let heardCount = 0;

  phone.start(setup.route, setup.mode, setup.pin);
  const limitSeconds = setup.route.meters / SLOWEST_MPS + SPARE_SECONDS;
  for (let second = 0; second < limitSeconds; second++) {
    const { trip } = stores.guidance.getState();
    const way = simulator.way();
    if (!trip) break;
    if (way?.course.route === trip.route) {
      for (const text of spoken.slice(heardCount)) listener.hear(text, trip.route, way.alongMeters);
      listener.reach(trip.route, way.alongMeters);
      if (way.alongMeters >= wrongTurnAtMeters) {
        wrongTurnAtMeters = Infinity;
        tookWrongTurn = await simulator.takeWrongTurn();
      }
    }
    heardCount = spoken.length;
    await simulator.step(1);
  }
  phone.close();

  const arrivals = spoken.filter((text) => /you have arrived/i.test(text)).length;
  const reroutings = spoken.filter((text) => text === REROUTING_TEXT).length;
  const faults = listener.tally.unspoken.map((step) => `not spoken: ${step}`);
  if (arrivals !== 1) faults.push(`${arrivals} arrivals`);
  if (reroutings !== (tookWrongTurn ? 1 : 0)) faults.push(`${reroutings} × "${REROUTING_TEXT}"`);
  return { tookWrongTurn, maneuvers: listener.tally.reached, faults };
}
