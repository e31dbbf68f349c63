import type { ViewportSize } from "@playwright/test";
import { WORLDS } from "@/worlds/catalogue";
import { DESKTOP } from "../phone";
import { screens, states, type Tour } from "../tours";

/** A contact sheet. In several worlds each stop gets a file; in one world the stops share a file. */
export interface Sheet {
  tour: Tour;
  worldIds: string[];
  viewport: ViewportSize;
  pixelRatio: number;
  /** The test id of what to capture. */
  subject: "phone" | "car";
}

const NEAR_TURN_METERS = 105;

const core: Tour = async function* (phone, destination) {
  await phone.open();
  yield "home";
  await phone.previewRoutes(destination);
  yield "route-preview";
  await phone.tap("Start", "I understand", "Continue");
  await phone.button("End").waitFor();
  await phone.page.evaluate(async (meters) => {
    const { guidance } = elseway.runtime.stores;
    do await elseway.simulator.step(1);
    while (Math.abs((guidance.getState().progress?.metersToTurn ?? meters) - meters) > 20);
  }, NEAR_TURN_METERS);
  yield "guidance";
};

const car: Tour = async function* (phone, destination) {
  await phone.open();
  await phone.startTrip(destination);
  await phone.page.evaluate(() => elseway.car.connect());
  await phone.travel(16);
  yield "guidance";
};

const everyWorld = {
  worldIds: WORLDS.map(({ id }) => id),
  viewport: DESKTOP,
  pixelRatio: 1,
  subject: "phone",
} satisfies Partial<Sheet>;
const inWorld = (id: string): Omit<Sheet, "tour"> => ({ ...everyWorld, worldIds: [id] });

export const SHEETS: Record<string, Sheet> = {
  worlds: { ...everyWorld, tour: core, pixelRatio: 2 },
  screens: { ...everyWorld, tour: screens },
  car: { ...everyWorld, tour: car, subject: "car" },
  states: { ...inWorld("sprout-trail"), tour: states },
  small: { ...inWorld("sagebrush"), tour: screens, viewport: { width: 320, height: 568 } },
  landscape: { ...inWorld("elderchart"), tour: screens, viewport: { width: 844, height: 390 } },
};
