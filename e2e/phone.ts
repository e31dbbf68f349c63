import type { LatLng } from "@elseway/shared";
import type { Locator, Page } from "@playwright/test";
import type { Settings } from "@/lib/records";
import type { Rig } from "../dev/rig";
import type { SimulatorControls } from "../dev/simulator";

declare global {
  /** In the page. A browser always has the simulator and the stand-in car. */
  const elseway: { [Part in keyof Rig]: NonNullable<Rig[Part]> };
}

export const BROWSER = {
  viewport: { width: 390, height: 844 },
  locale: "en-IE",
  timezoneId: "Europe/Dublin",
};

/** Wide enough for the phone's frame, the dev controls and the car display. */
export const DESKTOP = { width: 1300, height: 900 };

type Role = Parameters<Page["getByRole"]>[0];

/** The app as a user works it, and the dev stand-ins round it. Time passes only when told to. */
export class Phone {
  readonly screen: Locator;
  readonly map: Locator;

  constructor(
    readonly page: Page,
    private readonly appUrl: string,
    /** Where the user is put, in place of the region's centre. */
    private readonly start?: LatLng,
  ) {
    this.screen = page.getByTestId("phone");
    this.map = page.getByTestId("map-phone");
  }

  /** Loads a path, as a cold start or a deep link does. */
  async visit(path: string): Promise<void> {
    await this.page.goto(Object.assign(new URL(this.appUrl), { pathname: path }).href);
  }

  /** Opens on the map as a subscriber, with the simulator paused. */
  async open(): Promise<void> {
    await this.visit("/");
    await this.button("Where to? Search").waitFor();
    await this.page.waitForFunction(() => elseway.runtime.stores.device.getState().fix);
    await this.simulate({ paused: true });
    if (this.start) await this.putAt(this.start);
  }

  control(role: Role, name: string | RegExp): Locator {
    return this.screen.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp): Locator {
    return this.control("button", name);
  }

  text(text: string | RegExp): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Taps buttons in turn. Of two with one name, the one in a dialog comes later. */
  async tap(...names: string[]): Promise<void> {
    for (const name of names) await this.button(name).last().click();
  }

  /** Taps the first list row or shortcut that has this title. */
  async tapRow(title: string): Promise<void> {
    await this.screen
      .getByRole("button", { name: `${title},` })
      .first()
      .click();
  }

  async openMenu(entry: string): Promise<void> {
    await this.tap("Menu");
    await this.tapRow(entry);
  }

  async type(text: string, field = "Search"): Promise<void> {
    await this.control("textbox", field).fill(text);
  }

  async findPlace(name: string): Promise<void> {
    await this.tap("Where to? Search");
    await this.type(name.toLowerCase());
    await this.tapRow(name);
  }

  async previewRoutes(name: string): Promise<void> {
    await this.findPlace(name);
    await this.tap("Directions");
    await this.button("Start").waitFor();
  }

  /** As a user who has read the safety notice and allowed location "always". */
  async startTrip(name: string): Promise<void> {
    await this.changeSettings({ safetyAcknowledged: true });
    await this.page.evaluate(() => elseway.runtime.position.ask("always"));
    await this.previewRoutes(name);
    await this.tap("Start");
    await this.button("End").waitFor();
  }

  async chooseWorld(name: string): Promise<void> {
    await this.tap("Worlds");
    await this.screen.getByRole("radio", { name }).click();
    await this.tap("Done");
  }

  changeSettings(change: Partial<Settings>): Promise<void> {
    return this.page.evaluate(
      (to) => elseway.runtime.stores.settings.getState().change(to),
      change,
    );
  }

  simulate(change: Partial<SimulatorControls>): Promise<void> {
    return this.page.evaluate((to) => elseway.simulator.controls.setState(to), change);
  }

  async setOffline(offline: boolean): Promise<void> {
    await this.page.evaluate((to) => elseway.panel.setState({ offline: to }), offline);
  }

  putAt(point: LatLng): Promise<void> {
    return this.page.evaluate((at) => elseway.simulator.putAt(at), point);
  }

  travel(seconds: number): Promise<void> {
    return this.page.evaluate((count) => elseway.simulator.step(count), seconds);
  }

  /** Goes on until the route changes or the trip ends, for an hour at most. */
  travelThisRoute(): Promise<void> {
    return this.page.evaluate(async () => {
      const { guidance } = elseway.runtime.stores;
      const { trip } = guidance.getState();
      for (let second = 0; second < 3600 && guidance.getState().trip === trip; second++) {
        await elseway.simulator.step(1);
      }
    });
  }

  takeWrongTurn(): Promise<boolean> {
    return this.page.evaluate(() => elseway.simulator.takeWrongTurn());
  }

  spoken(): Promise<string[]> {
    return this.page.evaluate(() => elseway.panel.getState().captions);
  }

  /** The active route, and the metres of it that remain. */
  trip(): Promise<{ id?: string; geometry?: string; remainingMeters?: number }> {
    return this.page.evaluate(() => {
      const { trip, progress } = elseway.runtime.stores.guidance.getState();
      return {
        id: trip?.id,
        geometry: trip?.route.geometry,
        remainingMeters: progress?.remainingMeters,
      };
    });
  }

  /** Waits until every map in view has finished moving and drawing. */
  async settle(): Promise<void> {
    await this.page.waitForTimeout(400);
    await this.page.locator("[data-idle=false]:visible").first().waitFor({ state: "detached" });
  }
}
