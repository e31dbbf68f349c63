import { WORLDS } from "@/worlds/catalogue";
import { LANDMARKS } from "../dev/town/landmarks";
import { expect, test } from "./fixtures";
import { DESKTOP } from "./phone";

const LIBRARY = LANDMARKS.centralLibrary.name;

test.use({ viewport: DESKTOP });

function carOf(page) {
  const screen = page.getByTestId("car");
  return {
    screen,
    map: page.getByTestId("map-car"),
    card: screen.getByTestId("turn-card"),
    togglePlug: () => page.getByText("Car display", { exact: true }).click(),
    async tap(...names) {
      for (const name of names) await screen.getByRole("button", { name, exact: true }).click();
    },
  };
}

/** Returns the words of the turn card that both screens show. */
async function expectSameCard(car, phone) {
  const onPhone = phone.screen.getByTestId("turn-card");
  await expect(car.card).toContainText(/\d+k?m/);
  await expect(async () =>
    expect(await car.card.textContent()).toBe(await onPhone.textContent()),
  ).toPass();
  return car.card.textContent();
}

test("12. Car screen", async ({ phone, page }) => {
  const car = carOf(page);
  await phone.open();
  await phone.findPlace(LIBRARY);
  await phone.tap("Set as Home");
  await car.togglePlug();
  await expect(car.screen).toContainText("obey traffic laws and road signs");

  await car.tap("I understand", `Home, ${LIBRARY}`);
  await expect(car.screen.getByRole("radio", { name: "Fastest" })).toBeChecked();
  await expect(car.map).toHaveAttribute("data-routes", "3");
  await car.tap("Go");

  await expectSameCard(car, phone);
  await expect(car.screen).toContainText("© OpenStreetMap contributors");
  await expect.poll(() => phone.spoken()).toHaveLength(1);
  await expect(car.screen.getByTestId("car-voice")).toHaveText(await phone.spoken());
  await car.tap("Mute");
  await expect(phone.button("Unmute")).toBeVisible();

  await phone.travelThisRoute();
  await expect(car.screen.getByRole("status")).toContainText("Arrived");
  await expect(phone.control("heading", "Arrived")).toBeVisible();
});

test("plugging in mid-trip picks it up, and the car can end it", async ({ phone, page }) => {
  const car = carOf(page);
  await phone.open();
  await phone.startTrip(LIBRARY);
  await phone.travel(30);
  const spoken = await phone.spoken();

  await car.togglePlug();
  await expectSameCard(car, phone);
  expect(await phone.spoken()).toEqual(spoken);
  await phone.setOffline(true);
  await expect(car.screen.getByRole("alert")).toContainText("Rerouting is paused");

  await car.tap("End", "End trip");
  await expect(phone.screen.getByTestId("turn-card")).toBeHidden();
  await car.tap("Done");
  await expect(car.screen.getByRole("button", { name: LIBRARY })).toBeVisible();
});

test("unplugging leaves the trip running", async ({ phone, page }) => {
  const car = carOf(page);
  await phone.open();
  await phone.startTrip(LIBRARY);
  await car.togglePlug();
  const firstCard = await expectSameCard(car, phone);
  const { id } = await phone.trip();
  const spoken = await phone.spoken();

  await car.togglePlug();
  await expect(car.screen).toBeHidden();
  await phone.travel(60);
  expect((await phone.trip()).id).toBe(id);
  expect((await phone.spoken()).length).toBeGreaterThan(spoken.length);

  await car.togglePlug();
  expect(await expectSameCard(car, phone)).not.toBe(firstCard);
});

test("switching world on the phone restyles the car and keeps the trip", async ({
  phone,
  page,
}) => {
  const car = carOf(page);
  const [first, second] = WORLDS;
  await phone.open();
  await phone.startTrip(LIBRARY);
  await car.togglePlug();
  await expect(car.map).toHaveAttribute("data-world", first.id);
  const arrow = () => car.card.getByRole("img").innerHTML();
  const before = {
    arrow: await arrow(),
    card: await expectSameCard(car, phone),
    trip: await phone.trip(),
  };

  await phone.chooseWorld(second.name);
  await expect(car.map).toHaveAttribute("data-world", second.id);
  expect(await arrow()).not.toBe(before.arrow);
  expect(await expectSameCard(car, phone)).toBe(before.card);
  expect(await phone.trip()).toEqual(before.trip);
});
