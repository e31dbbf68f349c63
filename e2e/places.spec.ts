import { LANDMARKS } from "../dev/town/landmarks";
import { expect, test } from "./fixtures";

const LIBRARY = LANDMARKS.centralLibrary.name;

test("3. Empty state", async ({ phone }) => {
  await phone.open();
  await phone.openMenu("Saved Places");
  await expect(phone.text("No saved places yet")).toBeVisible();
  await phone.tap("Back");
  await phone.openMenu("History");
  await expect(phone.text("No trips yet")).toBeVisible();
  await phone.control("radio", "Searches").click();
  await expect(phone.text("No searches yet")).toBeVisible();
  await phone.tap("Back");
  await expect(phone.button("Set Home")).toBeVisible();
});

test("10. Home shortcut", async ({ phone }) => {
  await phone.open();
  await phone.findPlace(LIBRARY);
  await phone.tap("Set as Home", "Back", "Back", `Home, ${LIBRARY}`);
  await expect(phone.button("Start")).toBeVisible();
  await phone.tap("Back");
  await phone.openMenu("Saved Places");
  await phone.tap("Delete Home", "Delete", "Back");
  await expect(phone.button("Set Home")).toBeVisible();
});

test("11. Offline search", async ({ phone, context }) => {
  await phone.open();
  await phone.findPlace(LIBRARY);
  await phone.tap("Save", "Back", "Back");
  await phone.settle();
  await context.setOffline(true);

  await phone.tap("Where to? Search");
  await phone.type("pharmacy");
  await expect(phone.text("Can't reach directions right now")).toBeVisible();
  await phone.tap("Retry", "Back");
  await expect(phone.map).toBeVisible();
  await phone.openMenu("Saved Places");
  await phone.tapRow(LIBRARY);
  await phone.tap("Directions");
  await expect(phone.button("Retry")).toBeVisible();

  await context.setOffline(false);
  await phone.tap("Retry");
  await expect(phone.button("Start")).toBeVisible();
});

test("search waits for two characters and a pause, and drops a slow old reply", async ({
  phone,
  page,
}) => {
  const asked = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route("**/places/search?*", async (call) => {
    asked.push(new URL(call.request().url()).searchParams.get("q"));
    if (asked.length === 1) await held;
    await call.continue();
  });
  await page.clock.install();
  await phone.open();
  await phone.tap("Where to? Search");

  await page.clock.pauseAt(Date.now() + 120_000);
  for (const [text, pauseMs] of [
    ["c", 1000],
    ["ce", 290],
    ["cen", 290],
    ["central", 310],
  ]) {
    await phone.type(text);
    await page.clock.runFor(pauseMs);
  }
  await page.clock.resume();
  await expect.poll(() => asked).toEqual(["central"]);

  await phone.type(LANDMARKS.farPlace.name);
  await expect(phone.text(LANDMARKS.farPlace.name)).toBeVisible();
  release();
  await phone.settle();
  await expect(phone.text(LIBRARY)).toBeHidden();
});

test("nearby places come nearest first, and open", async ({ phone }) => {
  await phone.open();
  await phone.tap("Coffee");
  const rows = phone.button(/, \d+ m$/);
  await rows.nth(2).waitFor();
  const labels = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
  const meters = labels.map((label) => Number(/(\d+) m$/.exec(label)[1]));
  expect(meters).toEqual([...meters].sort((a, b) => a - b));
  await rows.first().click();
  await expect(phone.control("heading", labels[0].split(",")[0])).toBeVisible();
});

test("Place Edit checks the label and asks before it loses a change", async ({ phone }) => {
  await phone.open();
  await phone.tap("Set Work");
  await phone.type(LIBRARY);
  await phone.tapRow(LIBRARY);
  await phone.type("я".repeat(41), "Label");
  await expect(phone.text("Keep the label to 40 characters.")).toBeVisible();
  await expect(phone.button("Save")).toBeDisabled();
  await phone.type("  Работа <b> ", "Label");
  await phone.tap("Back", "Keep editing", "Save");
  await expect(phone.button(`Работа <b>, ${LIBRARY}`)).toBeVisible();
});

test("clearing History keeps mileage and saved places", async ({ phone }) => {
  await phone.open();
  await phone.startTrip(LIBRARY);
  await phone.travelThisRoute();
  await phone.tap("Save destination", "Done");
  await phone.openMenu("History");
  await phone.tap("Clear all", "Delete");
  await expect(phone.text("No trips yet")).toBeVisible();
  await phone.tap("Back");
  await expect(phone.button("2 mileage. Icon Shop")).toBeVisible();
  await phone.openMenu("Saved Places");
  await expect(phone.button(`Edit ${LIBRARY}`)).toBeVisible();
});

test("without location the map asks for it and search works; outside the region it says so", async ({
  phone,
}) => {
  await phone.open();
  await phone.simulate({
    access: { permission: "denied", canAskAgain: true, switchedOn: true, precise: true },
  });
  await expect(phone.text(/^Allow location/)).toBeVisible();
  await phone.findPlace(LIBRARY);
  await phone.tap("Directions", "Allow");
  await phone.travel(1);
  await expect(phone.button("Start")).toBeVisible();

  await phone.putAt({ lat: 10, lng: 10 });
  await phone.control("radio", "Cycle").click();
  await expect(phone.text("Outside the mapped region")).toBeVisible();
  await expect(phone.button("Retry")).toBeHidden();
  await phone.tap("Back", "Back", "Back");
  await expect(phone.text(/^You're outside the mapped region/)).toBeVisible();
});
