import { WORLDS } from "@/worlds/catalogue";
import { LANDMARKS } from "../dev/town/landmarks";
import { expect, test } from "./fixtures";

test("5. Switching worlds", async ({ phone, page, context }) => {
  await phone.open();
  await phone.startTrip(LANDMARKS.centralLibrary.name);
  await phone.travel(10);
  await phone.settle();
  const trip = await phone.trip();
  const distance = await phone.control("group", /^Distance/).getAttribute("aria-label");
  const arrow = phone.screen.getByTestId("turn-card").locator("[role=img]");
  const arrows = new Set();

  await phone.tap("Worlds");
  await phone.settle();
  await context.setOffline(true);
  const requests = [];
  page.on("request", (request) => requests.push(request.url()));

  for (const world of [...WORLDS].reverse()) {
    await test.step(`to ${world.name}, offline`, async () => {
      await phone.screen.getByRole("radio", { name: world.name }).click();
      await expect(phone.map).toHaveAttribute("data-world", world.id);
      await expect(phone.map).toHaveAttribute("data-routes", "1");
      expect(await phone.trip()).toEqual(trip);
      arrows.add(await arrow.innerHTML());
    });
  }
  expect(arrows.size).toBe(WORLDS.length);
  expect(requests.filter((url) => /\/(tiles|routes|places)/.test(url))).toEqual([]);
  await phone.tap("Done");
  await expect(phone.control("group", distance)).toBeVisible();
});

test("swiping or tapping the carousel applies a world, and a restart keeps it", async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.button("Worlds").dblclick();
  await phone.settle();
  await expect(phone.screen.getByRole("radio", { name: WORLDS[0].name })).toBeChecked();
  const { y, height } = await page.getByTestId("world-carousel").boundingBox();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(130, y + height / 2, { steps: 17 });
  await page.mouse.up();
  await expect(phone.map).toHaveAttribute("data-world", WORLDS[1].id);
  await page.mouse.click(360, y + height / 2);
  await expect(phone.map).toHaveAttribute("data-world", WORLDS[2].id);
  await page.reload();
  await expect(phone.map).toHaveAttribute("data-world", WORLDS[2].id);
});
