import { expect, test } from "./fixtures";

/** Sets the fake store's account before the app first opens. */
function withAccount(page, state) {
  return page.addInitScript((state) => {
    localStorage["elseway-dev.store"] ??= JSON.stringify({ state, version: 0 });
  }, state);
}

const setStore = (page, change) =>
  page.evaluate((to) => elseway.billing.store.setState(to), change);

test("1. Paywall to map", async ({ phone, page }) => {
  await withAccount(page, { purchase: null });
  await phone.visit("/");
  await expect(phone.control("radio", "Monthly, $4.99 a month")).toBeVisible();
  await phone.control("radio", "Yearly, $29.99 a year, 7 days free").click();
  await phone.tap("Subscribe");
  await expect(phone.map).toBeVisible();
  await phone.openMenu("Settings");
  await expect(phone.text("Yearly plan")).toBeVisible();
  await expect(phone.text("Free trial")).toBeVisible();
});

test("2. Lapsed subscription", async ({ phone, page }) => {
  await phone.open();
  await page.evaluate(() => elseway.billing.signIn("expired"));
  await page.reload();
  await phone.tap("Restore");
  await expect(phone.text(/no active subscription to restore/)).toBeVisible();
  await setStore(page, { restorable: true });
  await phone.tap("Restore");
  await expect(phone.button("Where to? Search")).toBeVisible();
});

test("a cancelled or failed purchase stays on the paywall, which links to the terms", async ({
  phone,
  page,
}) => {
  await withAccount(page, { purchase: null, behaviour: "fails" });
  await phone.visit("/");
  await expect(phone.text("The store isn't available right now")).toBeVisible();
  await setStore(page, { behaviour: "cancels" });
  await phone.tap("Retry", "Subscribe");
  await expect(phone.text(/^Purchase cancelled/)).toBeVisible();
  await setStore(page, { behaviour: "fails" });
  await phone.tap("Subscribe");
  await expect(phone.text(/^The store couldn't finish that/)).toBeVisible();

  const [terms] = await Promise.all([page.waitForEvent("popup"), phone.tap("Terms and privacy")]);
  await expect(terms.locator("body")).toContainText("OpenStreetMap");
});

test("with no subscription, every deep link but Settings leads to the paywall", async ({
  phone,
  page,
}) => {
  await withAccount(page, { purchase: null });
  const paths =
    "search nearby/food place/1 routes/1 guidance summary trip/1 saved edit/home history icons worlds _sitemap nowhere";
  for (const path of paths.split(" ")) {
    await phone.visit(path);
    await expect(phone.button("Subscribe"), path).toBeVisible();
  }
  await phone.visit("settings");
  await expect(phone.text("Not subscribed")).toBeVisible();
  await phone.tap("Back");
  await expect(phone.button("Subscribe")).toBeVisible();
});

test("9. Unlocking icons", async ({ phone, page }) => {
  const setBalance = (balance) =>
    page.evaluate(
      (balance) =>
        elseway.runtime.stores.trips.setState({ wallet: { balance, lifetimeEarned: balance } }),
      balance,
    );
  await phone.visit("/icons");
  const unlock = phone.button(/^Unlock/).first();
  await unlock.waitFor();
  await setBalance(12);
  await expect(phone.text("(8 short)")).toBeVisible();
  await expect(unlock).toBeDisabled();

  await setBalance(21);
  await unlock.click();
  await expect(phone.control("group", "Balance: 1 mileage")).toBeVisible();
  await phone.button(/^Apply/).click();
  await expect(phone.button("Apply Elseway")).toBeEnabled();
  await page.reload();
  await phone.tap("Apply Elseway");
  await expect(phone.button("Active Elseway")).toBeVisible();
});
