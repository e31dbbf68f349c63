import { PLAN, startDriveHome } from "../../../../test/driveHome";
import {
  musicIsLowered,
  phone,
  resetPhone,
  speech as engine,
  wakeTasks,
} from "../../../../test/expoModules";
import { fakeLifecycle } from "../../../../test/fakeServices";
import { settle } from "../../../../test/settle";
import { createDucking } from "../ducking";
import { createLocation } from "../location";
import { createSpeech } from "../speech";

jest.mock("expo-audio", () => jest.requireActual("../../../../test/expoModules").audio);
jest.mock("expo-speech", () => jest.requireActual("../../../../test/expoModules").speech);
jest.mock(
  "expo-task-manager",
  () => jest.requireActual("../../../../test/expoModules").taskManager,
);
jest.mock("expo-location", () =>
  jest
    .requireActual("../../../../test/expoModules")
    .locationModule(jest.requireActual("expo-location")),
);

const TURN_METERS = 1500;

function throughTask({ lat, lng, timeMs, accuracyMeters, speedMps, heading }) {
  const coords = {
    latitude: lat,
    longitude: lng,
    accuracy: accuracyMeters,
    speed: speedMps,
    heading,
  };
  return wakeTasks({ data: { locations: [{ timestamp: timeMs, coords }] } });
}

/** The real adapters under a trip, on a locked phone: no screen, no watch events and no timers. */
async function startAndLock() {
  const drive = await startDriveHome(
    { location: createLocation(fakeLifecycle()), speech: createSpeech(createDucking(), "en-IE") },
    throughTask,
  );
  const heard = [];
  engine.speak.mockImplementation((text, { onDone }) => {
    heard.push({ text, toTurn: TURN_METERS - drive.drivenMeters(), lowered: musicIsLowered() });
    void Promise.resolve().then(onDone);
  });
  drive.runtime.guidance.start(PLAN);
  await settle();
  return { ...drive, heard };
}

beforeEach(() => {
  resetPhone();
  jest.useFakeTimers();
});

test("check 7, Background guidance: prompts continue at the set distances with the screen locked", async () => {
  const { driveTo, heard, stores } = await startAndLock();
  await driveTo(2500);

  const turn = heard.filter(({ text, toTurn }) => /turn right/i.test(text) && toTurn < TURN_METERS);
  expect(turn.map(({ text }) => text)).toEqual([
    expect.stringMatching(/800 met.*Elm Row/),
    expect.stringMatching(/200 met.*Elm Row/),
    expect.stringMatching(/^Turn right/),
  ]);
  [800, 200, 30].forEach((meters, index) =>
    expect(Math.abs(turn[index].toTurn - meters)).toBeLessThanOrEqual(20),
  );
  expect(heard.every(({ lowered }) => lowered)).toBe(true);

  expect(stores.trips.getState().trips).toMatchObject([{ state: "arrived", mileageEarned: 2 }]);
  expect(phone.runningTasks.size).toBe(0);
  expect(musicIsLowered()).toBe(false);
});

test('without "always", no task runs and the trip says so', async () => {
  phone.background = "denied";
  const { stores } = await startAndLock();
  expect(phone.runningTasks.size).toBe(0);
  expect(stores.guidance.getState().notice).toBe("foreground-only");
});
