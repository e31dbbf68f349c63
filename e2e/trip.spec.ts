import { LANDMARKS } from "../dev/town/landmarks";
import { expect, test } from "./fixtures";
import { DESKTOP } from "./phone";

const LIBRARY = LANDMARKS.centralLibrary.name;
const reroutings = async (phone) =>
  (await phone.spoken()).filter((text) => text.includes("Rerouting"));

test("a whole trip: search, route, wrong turn, another world, arrival", async ({ phone }) => {
  await phone.open();
  await phone.previewRoutes(LIBRARY);
  await phone.tap("Start");
  await expect(phone.text(/obey traffic laws and road signs/)).toBeVisible();
  await phone.tap("I understand", "Continue");
  await expect(phone.screen.getByTestId("turn-card")).toContainText("Broadway");

  await phone.travel(20);
  expect(await phone.takeWrongTurn()).toBe(true);
  await phone.travelThisRoute();
  const rerouted = await phone.trip();
  await phone.chooseWorld("Sagebrush");
  await expect(phone.map).toHaveAttribute("data-world", "sagebrush");
  expect(await phone.trip()).toEqual(rerouted);

  await phone.travelThisRoute();
  await expect(phone.control("heading", "Arrived")).toBeVisible();
  expect(await reroutings(phone)).toHaveLength(1);
  await phone.tap("Save destination", "Done");
  await phone.openMenu("Saved Places");
  await expect(phone.button(`Edit ${LIBRARY}`)).toBeVisible();
});

test("4. Search to guidance", async ({ phone }) => {
  await phone.open();
  await phone.previewRoutes(LIBRARY);
  await expect(phone.control("radio", /^\d+ min, .*arrive \d+:\d\d, [\d.]+ km/)).toHaveCount(3);
  await expect(phone.control("radio", /Fastest/)).toBeChecked();
  await expect(phone.map).toHaveAttribute("data-routes", "3");

  await phone.control("radio", "Walk").click();
  await expect(phone.control("radio", /^[12]\d min, Fastest/)).toBeChecked();
});

test("the 60 s refresh keeps the chosen route chosen", async ({ phone, page }) => {
  await page.clock.install();
  await phone.open();
  await phone.previewRoutes(LIBRARY);
  const routes = phone.control("radio", /arrive/);
  await routes.last().click();
  await page.route("**/routes", async (call) => {
    const response = await call.fetch();
    const json = (await response.json())
      .reverse()
      .map((route) => ({ ...route, id: `new ${route.id}` }));
    await call.fulfill({ response, json });
  });
  await page.clock.fastForward(61_000);
  await expect(routes.last()).toHaveAccessibleName(/Fastest/);
  await expect(routes.first()).toBeChecked();
});

test("6. Rerouting", async ({ phone }) => {
  await phone.open();
  await phone.startTrip(LIBRARY);
  const before = await phone.trip();
  await phone.travel(45);
  expect(await phone.takeWrongTurn()).toBe(true);
  await phone.travelThisRoute();
  await phone.travel(20);
  const after = await phone.trip();
  expect(after.id).toBe(before.id);
  expect(after.geometry).not.toBe(before.geometry);
  expect(await reroutings(phone)).toHaveLength(1);
});

test("8. Earning mileage", async ({ phone, page }) => {
  await phone.open();
  // Finds the spot on the way to the far place that has 12.4 km to go, and sets off from there.
  await phone.startTrip(LANDMARKS.farPlace.name);
  while ((await phone.trip()).remainingMeters > 12_450) await phone.travel(3);
  await phone.tap("End", "End trip");
  await expect(phone.control("group", /^0 mileage earned\. .*80%/)).toBeVisible();
  await phone.tap("Done");

  await phone.startTrip(LANDMARKS.farPlace.name);
  await phone.travelThisRoute();
  const reward = phone.control("group", "12 mileage earned. Your balance is 12.");
  await expect(phone.control("group", "Distance 12.4 km")).toBeVisible();
  await expect(reward).toContainText("+12");

  await page.reload();
  await phone.openMenu("History");
  await phone.tapRow(LANDMARKS.farPlace.name);
  await expect(reward).toBeVisible();
  await phone.tap("Done", "Back");
  await expect(phone.button("12 mileage. Icon Shop")).toBeVisible();
});

test("a trip survives a reload with no signal, and reroutes when it returns", async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.startTrip(LIBRARY);
  await phone.travel(45);
  const before = await phone.trip();
  await phone.setOffline(true);
  await page.reload();
  await expect(phone.screen.getByTestId("turn-card")).toBeVisible();
  expect(await phone.trip()).toMatchObject({ id: before.id, geometry: before.geometry });

  await phone.travel(2);
  expect(await phone.takeWrongTurn()).toBe(true);
  const onRoute = () =>
    page.evaluate(() => elseway.runtime.stores.guidance.getState().progress.onRoute);
  while (await onRoute()) await phone.travel(4);
  await expect(phone.text("Offline. Rerouting is paused.")).toBeVisible();
  expect(await reroutings(phone)).toEqual([]);

  await phone.setOffline(false);
  await phone.travelThisRoute();
  expect(await reroutings(phone)).toHaveLength(1);
  await expect(phone.text(/^Offline/)).toBeHidden();
});

test("the controls of a trip: mute, settings, overview, pan, keys, back and End", async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.previewRoutes(LIBRARY);
  await phone.button("Start").dblclick();
  await phone.tap("I understand", "Not now");
  await expect(phone.text("Guidance runs only while the app is open.")).toBeVisible();

  await phone.button("Mute").dblclick();
  const said = await phone.spoken();
  await phone.travel(60);
  expect(await phone.spoken()).toEqual(said);

  await phone.tap("Settings");
  await phone.control("radio", "mi").click();
  await phone.tap("Back");
  await expect(phone.control("group", /^Distance [\d.]+ mi$/)).toBeVisible();

  await phone.tap("Overview", "Resume");
  await page.mouse.move(200, 420);
  await page.mouse.down();
  await page.mouse.move(120, 480, { steps: 4 });
  await page.mouse.up();
  await phone.tap("Re-centre");

  const question = phone.control("alertdialog", "End this trip?");
  await phone.button("End").press("Enter");
  await expect(question).toBeFocused();
  await expect(phone.button("Overview")).toBeHidden();
  await page.keyboard.press("Escape");
  await expect(phone.button("End")).toBeFocused();
  await page.keyboard.press("Escape");
  await phone.button("Keep going").press("Enter");

  await page.goBack();
  await page.goForward();
  await phone.tap("End", "End trip");
  await expect(phone.control("heading", "Ended early")).toBeVisible();
});

test("a newcomer reaches a moving, talking trip with one click", async ({ phone, page }) => {
  await page.setViewportSize(DESKTOP);
  await phone.open();
  await phone.simulate({ paused: false });
  await page.getByRole("button", { name: "Take a test drive" }).click();
  await expect(page.getByRole("group", { name: "Spoken" })).toContainText("High Street");
  const { remainingMeters } = await phone.trip();
  await expect
    .poll(async () => (await phone.trip()).remainingMeters)
    .toBeLessThan(remainingMeters - 10);
});
