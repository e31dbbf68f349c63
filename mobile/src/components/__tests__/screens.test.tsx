import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import path from "node:path";
import { BackHandler, Keyboard, Platform } from "react-native";
import { createRuntime } from "@/services/runtime";
import { WORLDS } from "@/worlds/catalogue";
import { createFakeServices, START_MS, SUBSCRIBED } from "../../../test/fakeServices";
import { at, routeThrough } from "../../../test/gridRoutes";
import { aPastTrip, aPlace } from "../../../test/records";
import { PhoneScope } from "../shell/PhoneScope";

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
// FlashList draws no rows until native code has measured it.
jest.mock("@shopify/flash-list", () => ({
  FlashList: jest.requireActual("react-native").FlatList,
}));
// Reanimated's own mock lacks this hook.
jest.requireActual("react-native-reanimated/mock").useReducedMotion = () => true;

const route = routeThrough("0,0 0,2000 600,2000");
const library = aPlace(at([600, 2000]));
const pastTrip = aPastTrip({ destPlaceId: library.id });
const plan = { destination: library, mode: "drive", route };
const fixAt = (north, second) => ({
  ...at([0, north]),
  timeMs: START_MS + second * 1000,
  accuracyMeters: 5,
  speedMps: 10,
  heading: 0,
});

async function open(initialUrl, prepare = () => {}) {
  const services = createFakeServices();
  services.api.nearby = async () => [{ ...library, distanceMeters: 350 }];
  services.api.answerRoutes = async () => [route];
  const runtime = createRuntime(services);
  await runtime.started;
  services.location.emit(fixAt(0, 0));
  runtime.stores.trips.setState({ trips: [pastTrip] });
  runtime.stores.places.getState().save(library, "work", "Work");
  await prepare(runtime);
  renderRouter(path.resolve(__dirname, "../../../app"), {
    initialUrl,
    wrapper: ({ children }) => <PhoneScope runtime={runtime}>{children}</PhoneScope>,
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return runtime;
}

const startTrip = ({ guidance }) => guidance.start(plan);

it.each([
  ["/", "Set Home"],
  ["/search", "Where to?"],
  ["/nearby/coffee", "350 m"],
  [`/place/${library.id}`, "Directions"],
  [`/routes/${library.id}`, "Fastest"],
  [`/trip/${pastTrip.id}`, "+12"],
  ["/saved", "No saved places yet"],
  ["/edit/work", "Edit Work"],
  ["/edit/home", "Where is Home?"],
  ["/history", "Central Library"],
  ["/icons", "(20 short)"],
  ["/settings", "Yearly plan"],
  ["/licences", "Noto Sans"],
  ["/place/unknown", "This place isn't here"],
])("%s shows %s", async (url, text) => {
  await open(url);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("shows the paywall in place of a deep link, then the map after a purchase", async () => {
  await open("/history", ({ services, subscription }) => {
    services.billing.entitlement = { ...SUBSCRIBED, active: false };
    return subscription.refresh();
  });
  expect(screen.getByText("7 days free")).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText("Subscribe"));
  expect(await screen.findByText("Set Home")).toBeOnTheScreen();
});

it("guides in every world, handing the map the same route", async () => {
  const { map } = (await open("/", startTrip)).services;
  const { routes } = map.renders.at(-1);
  fireEvent.press(screen.getByLabelText("Worlds"));
  for (const { id, name, tagline } of WORLDS) {
    fireEvent.press(screen.getByLabelText(`${name}, ${tagline}`));
    expect(map.renders.at(-1).worldId).toBe(id);
    expect(map.renders.at(-1).routes).toBe(routes);
  }
  fireEvent.press(screen.getByLabelText("Done"));
  expect(screen.getByText("Turn right")).toBeOnTheScreen();
});

it("moves the puck and the distance on a fix, without rendering the map again", async () => {
  const { map, location } = (await open("/", startTrip)).services;
  const drive = async (from, to) => {
    for (let second = from; second <= to; second++)
      await act(async () => location.emit(fixAt(second * 10, second)));
  };
  await drive(1, 20);
  const renders = map.renders.length;
  await drive(21, 50);
  expect(screen.getByTestId("turn-card")).toHaveTextContent(/1\.5km/);
  expect(map.pucks.at(-1).alongMeters).toBeCloseTo(500, -1);
  expect(map.renders).toHaveLength(renders);
});

it("asks before ending a trip, on Android's back button too", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const { stores } = await open("/", startTrip);
  if (Platform.OS === "android")
    act(() => void listen.mock.calls.findLast(([, handler]) => handler()));
  else fireEvent.press(screen.getByLabelText("End"));
  expect(stores.guidance.getState().trip).not.toBeNull();
  fireEvent.press(await screen.findByLabelText("End trip"));
  expect(await screen.findByText("Ended early")).toBeOnTheScreen();
});

it("counts a double tap once, wherever its second half lands, but each tap of a stepper", async () => {
  const tap = (label, timestamp, pageY = 700) =>
    fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: 90, pageY, timestamp } });
  const { stores } = await open(`/routes/${library.id}`, ({ stores }) =>
    stores.settings.getState().change({ safetyAcknowledged: true }),
  );
  tap("Start", 1000);
  tap("Mute", 1150);
  expect(stores.guidance.getState().muted).toBe(false);
  tap("Mute", 1400);
  expect(stores.guidance.getState().muted).toBe(true);
  tap("Settings", 1500, 600);
  tap("Quieter", 2000);
  tap("Quieter", 2100);
  await act(async () => {});
  expect(stores.settings.getState().volume).toBe(0.6);
});

it("keeps screen readers and the keyboard away while a dialog is open", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await open("/edit/work");
  fireEvent.press(screen.getByLabelText("Delete"));
  const cancel = await screen.findByLabelText("Cancel");
  expect(screen.queryByLabelText("Save")).toBeNull();
  expect(dismiss).toHaveBeenCalled();
  fireEvent.press(cancel);
  expect(await screen.findByLabelText("Save")).toBeOnTheScreen();
});

it("gives each card a native view, so that a touch on it can't reach the map", async () => {
  await open("/", startTrip);
  expect(screen.getByTestId("turn-card")).toHaveProp("collapsable", false);
});

it.each(["/settings", "/licences"])("leaves %s for a trip that starts in the car", async (url) => {
  const runtime = await open(url);
  await act(async () => startTrip(runtime));
  expect(screen.getByText("Turn right")).toBeOnTheScreen();
});

it("shows the paywall after a trip that outlasted the plan, and the map after Restore in Settings", async () => {
  const { services, subscription, guidance } = await open("/", startTrip);
  services.billing.entitlement = { ...SUBSCRIBED, active: false };
  await act(subscription.refresh);
  expect(screen.getByText("Turn right")).toBeOnTheScreen();
  await act(async () => guidance.end());
  expect(await screen.findByLabelText("Subscribe")).toBeOnTheScreen();

  services.billing.entitlement = SUBSCRIBED;
  fireEvent.press(screen.getByLabelText("Settings"));
  fireEvent.press(screen.getByLabelText("Restore"));
  expect(await screen.findByText("Set Home")).toBeOnTheScreen();
});

it("finds routes again when the position turns out to be far from the last fix", async () => {
  const { api, location } = (await open(`/routes/${library.id}`)).services;
  for (const north of [100, 900]) {
    await act(async () => location.emit(fixAt(north, north)));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  expect(api.routeRequests.map(({ origin }) => origin.lat)).toEqual([
    at([0, 0]).lat,
    at([0, 900]).lat,
  ]);
});

it("goes from the World Picker to the summary when the trip is over", async () => {
  const { guidance } = await open("/", startTrip);
  fireEvent.press(screen.getByLabelText("Worlds"));
  await act(async () => guidance.end());
  expect(screen.getByText("Ended early")).toBeOnTheScreen();
});

it("asks for location when Show my position has none to show", async () => {
  const { location } = (await open("/")).services;
  fireEvent.press(screen.getByLabelText("Show my position"));
  await act(async () => location.changeAccess({ permission: "unasked" }));
  await act(async () => fireEvent.press(screen.getByLabelText("Show my position")));
  expect([location.accessRequests, location.settingsOpened]).toEqual([["while-in-use"], 0]);
});

it("reopens a trip whose place could not be read", async () => {
  await open(`/trip/${pastTrip.id}`, ({ stores }) => stores.places.setState({ places: [] }));
  expect(screen.getByText("+12")).toBeOnTheScreen();
});
