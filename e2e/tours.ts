import type { Phone } from "./phone";

/** Works the app and stops at each thing to look at, by name. */
export type Tour = (phone: Phone, destination: string) => AsyncIterable<string>;

function signOut(phone: Phone): Promise<void> {
  return phone.page.evaluate(() => {
    elseway.billing.signIn("new");
    return elseway.runtime.subscription.refresh();
  });
}

/** Every screen, with content in it. */
export const screens: Tour = async function* (phone, destination) {
  await phone.open();
  await phone.page.evaluate(() =>
    elseway.runtime.stores.trips.setState({ wallet: { balance: 38, lifetimeEarned: 38 } }),
  );
  await phone.tap("Set Work");
  await phone.type(destination);
  await phone.tapRow(destination);
  yield "place-edit";
  await phone.tap("Save");
  yield "home";
  await phone.tap("Worlds");
  yield "world-picker";
  await phone.tap("Done", "Coffee");
  await phone
    .button(/\d k?m$/)
    .first()
    .waitFor();
  yield "nearby";
  await phone.tap("Back", "Where to? Search");
  await phone.type("market");
  await phone
    .button(/\d k?m$/)
    .first()
    .waitFor();
  yield "search";
  await phone.type(destination);
  await phone.tapRow(destination);
  yield "place";
  await phone.tap("Save", "Directions");
  await phone.button("Start").waitFor();
  yield "route-preview";
  await phone.tap("Start");
  yield "safety-notice";
  await phone.tap("I understand", "Continue");
  await phone.button("End").waitFor();
  await phone.travel(16);
  yield "guidance";
  await phone.travelThisRoute();
  await phone.button("Done").waitFor();
  yield "summary";
  await phone.tap("Done", "Menu");
  yield "menu";
  await phone.tap("Close menu");
  for (const entry of ["Saved Places", "History", "Icon Shop", "Settings"]) {
    await phone.openMenu(entry);
    yield entry.toLowerCase().replace(" ", "-");
    await phone.tap("Back");
  }
  await signOut(phone);
  await phone.button("Subscribe").waitFor();
  yield "paywall";
  await phone.tap("Settings", "Font licences");
  yield "licences";
};

/** The empty, loading and error states. */
export const states: Tour = async function* (phone, destination) {
  const { page } = phone;
  const access = { canAskAgain: true, switchedOn: true, precise: true };
  await phone.open();
  await phone.simulate({ access: { ...access, permission: "denied" }, answer: "while-in-use" });
  yield "no-location";
  await phone.tap("Allow");
  await phone.travel(1);
  await phone.openMenu("History");
  yield "no-history";
  await phone.tap("Back");
  await phone.openMenu("Saved Places");
  yield "nothing-saved";
  await phone.tap("Find a place");
  yield "empty-search";
  await phone.type("qqqzzz");
  await phone.text("Nothing found").waitFor();
  yield "nothing-found";
  await phone.setOffline(true);
  await phone.type(destination);
  await phone.button("Retry").waitFor();
  yield "search-offline";
  await phone.setOffline(false);
  await phone.tap("Retry");
  await phone.tapRow(destination);

  await page.route("**/routes", () => undefined);
  await phone.tap("Directions");
  yield "finding-routes";
  await page.unroute("**/routes");
  await phone.setOffline(true);
  await phone.control("radio", "Cycle").click();
  yield "routes-offline";
  await phone.setOffline(false);
  await phone.tap("Retry", "Start", "I understand");
  yield "asking-for-always";
  await phone.tap("Not now");
  await phone.travel(20);
  yield "foreground-only";
  await phone.setOffline(true);
  await phone.tap("Overview");
  yield "guidance-offline";
  await phone.setOffline(false);
  await phone.tap("End");
  yield "ending";
  await phone.tap("End trip");
  yield "no-mileage";
  await signOut(phone);
  await page.evaluate(() => elseway.billing.store.setState({ behaviour: "fails" }));
  await page.reload();
  await phone.button("Retry").waitFor();
  yield "store-unavailable";
};
