import { settle } from "./settle";

/**
 * Stand-ins for the Expo modules behind location and audio, written from their Swift and Kotlin
 * sources. Use one with `jest.mock(name, () => jest.requireActual(thisFile).theModule)`.
 */

type Answer = "undetermined" | "granted" | "denied";

function freshPhone() {
  return {
    foreground: "granted" as Answer,
    background: "granted" as Answer,
    approximate: false,
    switchedOn: true,
    inFront: true,
    runningTasks: new Map<string, object>(),
    watches: new Set<{ options: object; onValue(value: object): void; onError?(): void }>(),
    compasses: new Set<{ onValue(value: object): void }>(),
    audioActive: false,
    players: [] as ReturnType<typeof createPlayer>[],
    utterances: [] as ({ text: string } & Record<string, () => void>)[],
  };
}

/** What the system would hold. Tests set it up and read it back. */
export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
  jest.clearAllMocks();
}

const isAndroid = () => process.env.EXPO_OS === "android";
const definedTasks = new Map<string, (body: object) => Promise<void>>();

/** Wakes the running tasks, as the system does with the screen locked. */
export async function wakeTasks(body: object) {
  for (const name of [...phone.runningTasks.keys()]) await definedTasks.get(name)!(body);
  await settle();
}

export const taskManager = {
  defineTask: (name, run) => void definedTasks.set(name, run),
};

function permission(status: Answer) {
  const details = isAndroid()
    ? { android: { accuracy: phone.approximate ? "coarse" : "fine" } }
    : { ios: { accuracy: phone.approximate ? "reduced" : "full" } };
  return { status, granted: status === "granted", canAskAgain: status !== "denied", ...details };
}

function requirePermission() {
  if (phone.foreground !== "granted") throw new Error("Not authorized to use location services");
}

function subscribe(set, entry) {
  requirePermission();
  set.add(entry);
  return { remove: () => set.delete(entry) };
}

export function locationModule(actual) {
  return {
    Accuracy: actual.Accuracy,
    ActivityType: actual.ActivityType,
    PermissionStatus: actual.PermissionStatus,
    getForegroundPermissionsAsync: async () => permission(phone.foreground),
    getBackgroundPermissionsAsync: async () => permission(phone.background),
    requestForegroundPermissionsAsync: jest.fn(async () => permission(phone.foreground)),
    requestBackgroundPermissionsAsync: jest.fn(async () => permission(phone.background)),
    hasServicesEnabledAsync: async () => phone.switchedOn,
    async getLastKnownPositionAsync() {
      requirePermission();
      return null;
    },
    watchPositionAsync: async (options, onValue, onError) =>
      subscribe(phone.watches, { options, onValue, onError }),
    watchHeadingAsync: async (onValue) => subscribe(phone.compasses, { onValue }),
    async startLocationUpdatesAsync(name, options) {
      requirePermission();
      if (isAndroid() && options.foregroundService && !phone.inFront) {
        throw new Error("Couldn't start the foreground service");
      }
      phone.runningTasks.set(name, options);
    },
    hasStartedLocationUpdatesAsync: async (name) => phone.runningTasks.has(name),
    async stopLocationUpdatesAsync(name) {
      if (!phone.runningTasks.delete(name)) throw new Error("Task not found");
    },
  };
}

function createPlayer(source, options) {
  const player = {
    source,
    options,
    loop: false,
    volume: 1,
    playing: false,
    released: false,
    report: (_status: object) => {},
    addListener(_event, listener) {
      player.report = listener;
      return { remove() {} };
    },
    play: () => void (player.playing = phone.audioActive),
    pause: () => void (player.playing = false),
    remove() {},
    release: () => void (player.released = true),
  };
  return player;
}

export const audio = {
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async (active) => void (phone.audioActive = active)),
  createAudioPlayer(source, options) {
    phone.players.push(createPlayer(source, options));
    return phone.players.at(-1);
  },
};

/** iOS ducks while the session is active, and Android while a player holds audio focus. */
export function musicIsLowered() {
  return phone.audioActive && (!isAndroid() || phone.players.some((player) => player.playing));
}

export const speech = {
  speak: jest.fn((text, options) => void phone.utterances.push({ text, ...options })),
  stop: jest.fn(async () => {}),
};
