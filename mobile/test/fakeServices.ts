import type { RouteRequest, TravelMode } from "@elseway/shared";
import { ApiError } from "@/lib/apiError";
import { createEmitter } from "@/lib/emitter";
import type { Fix, LocationAccess } from "@/lib/fix";
import type { Entitlement } from "@/lib/records";
import type {
  Api,
  AppIcons,
  Billing,
  Clock,
  CrashReports,
  KeyValueStorage,
  Lifecycle,
  LocationService,
  Network,
  Services,
  Sounds,
  Speech,
  WakeLock,
} from "@/services/types";
import type { SoundName } from "@/worlds/types";
import { createRecordingMap } from "./recordingMap";

/** Recording fakes of everything outside the app. Time moves only when a test moves it. */

export const START_MS = Date.UTC(2027, 0, 4, 9);

export function fakeClock(startMs = START_MS) {
  const ticks = createEmitter<[number]>();
  let nowMs = startMs;
  const service: Clock = { nowMs: () => nowMs, onTick: ticks.on };
  return Object.assign(service, {
    /** Moves time with timers frozen, as on a locked phone. */
    advance: (ms: number) => void (nowMs += ms),
    tick: (ms = 1000) => ticks.emit((nowMs += ms)),
  });
}

/** Pass another fake's `items` to open the same storage again, as after a restart. */
export function fakeStorage(items = new Map<string, string>()) {
  const writes: { key: string; length: number }[] = [];
  const service: KeyValueStorage = {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      writes.push({ key, length: value.length });
      items.set(key, value);
    },
    removeItem: async (key) => void items.delete(key),
  };
  return Object.assign(service, { items, writes });
}

/** Unreachable until a test sets `answerRoutes`, or replaces one of the other calls. */
export function fakeApi() {
  const unreachable = (): Promise<never> => Promise.reject(new ApiError("unreachable"));
  const api: Api & { routeRequests: RouteRequest[]; answerRoutes: Api["routes"] } = {
    termsUrl: "https://elseway.example/terms",
    routeRequests: [],
    answerRoutes: unreachable,
    search: unreachable,
    nearby: unreachable,
    tileJson: unreachable,
    routes(request, signal) {
      api.routeRequests.push(request);
      return api.answerRoutes(request, signal);
    },
  };
  return api;
}

export const FULL_ACCESS: LocationAccess = {
  permission: "always",
  canAskAgain: true,
  switchedOn: true,
  precise: true,
};

interface FakeLocation extends LocationService {
  access: LocationAccess;
  /** The permission that a request ends with. Null grants what was asked for. */
  answer: LocationAccess["permission"] | null;
  accessRequests: ("while-in-use" | "always")[];
  settingsOpened: number;
  watching: boolean;
  /** Null while no trip is being tracked. */
  tripMode: TravelMode | null;
  tripStarts: number;
  lastFix: Fix | null;
  emit(...fixes: Fix[]): void;
  emitCompass(heading: number): void;
  changeAccess(change: Partial<LocationAccess>): void;
}

export function fakeLocation() {
  const fixes = createEmitter<[Fix[]]>();
  const compass = createEmitter<[number]>();
  const accessChanges = createEmitter();
  const location: FakeLocation = {
    access: FULL_ACCESS,
    answer: null,
    accessRequests: [],
    settingsOpened: 0,
    watching: false,
    tripMode: null,
    tripStarts: 0,
    lastFix: null,
    getAccess: async () => location.access,
    async requestAccess(level) {
      location.accessRequests.push(level);
      location.access = { ...location.access, permission: location.answer ?? level };
      return location.access;
    },
    openSystemSettings: async () => void location.settingsOpened++,
    lastKnown: async () => location.lastFix,
    watch: async () => void (location.watching = true),
    async startTrip(mode) {
      location.tripMode = mode;
      location.tripStarts++;
      return { inBackground: location.access.permission === "always" };
    },
    stopTrip: async () => void (location.tripMode = null),
    onFixes: fixes.on,
    onCompass: compass.on,
    onAccessChange: accessChanges.on,
    emit(...batch) {
      location.lastFix = batch.at(-1) ?? location.lastFix;
      fixes.emit(batch);
    },
    emitCompass: compass.emit,
    changeAccess(change) {
      location.access = { ...location.access, ...change };
      accessChanges.emit();
    },
  };
  return location;
}

interface FakeSpeech extends Speech {
  spoken: string[];
  volumes: number[];
  stops: number;
  /** How each utterance ends. By default, at once. */
  outcome(text: string): Promise<void>;
}

function fakeSpeech() {
  const speech: FakeSpeech = {
    spoken: [],
    volumes: [],
    stops: 0,
    outcome: async () => {},
    speak(text, volume) {
      speech.spoken.push(text);
      speech.volumes.push(volume);
      return speech.outcome(text);
    },
    stop: () => void speech.stops++,
  };
  return speech;
}

interface FakeSounds extends Sounds {
  played: { worldId: string; name: SoundName; volume: number }[];
  stops: number;
  /** How each sound ends. By default, at once. */
  outcome(name: SoundName): Promise<void>;
}

function fakeSounds() {
  const sounds: FakeSounds = {
    played: [],
    stops: 0,
    outcome: async () => {},
    play(worldId, name, volume) {
      sounds.played.push({ worldId, name, volume });
      return sounds.outcome(name);
    },
    stop: () => void sounds.stops++,
  };
  return sounds;
}

export const SUBSCRIBED: Entitlement = {
  active: true,
  plan: "yearly",
  inTrial: false,
  expiresAt: "2028-01-04T09:00:00.000Z",
  lastCheckedAt: new Date(START_MS).toISOString(),
};

function fakeBilling() {
  const billing: Billing & { entitlement: Entitlement } = {
    entitlement: SUBSCRIBED,
    getPlans: async () => [
      { id: "monthly", price: "£3.99", trialDays: null },
      { id: "yearly", price: "£29.99", trialDays: 7 },
    ],
    purchase: async (plan) => (billing.entitlement = { ...SUBSCRIBED, plan }),
    restore: async () => billing.entitlement,
    getEntitlement: async () => billing.entitlement,
  };
  return billing;
}

function fakeNetwork() {
  const changes = createEmitter<[boolean]>();
  const service: Network = { onChange: changes.on };
  return Object.assign(service, { setOnline: changes.emit });
}

export function fakeLifecycle() {
  const returns = createEmitter();
  const service: Lifecycle = { onForeground: returns.on };
  return Object.assign(service, { foreground: returns.emit });
}

function fakeWakeLock() {
  const lock: WakeLock & { held: boolean } = {
    held: false,
    hold: () => void (lock.held = true),
    release: () => void (lock.held = false),
  };
  return lock;
}

function fakeAppIcons() {
  const icons: AppIcons & { applied: (string | null)[] } = {
    supported: true,
    applied: [],
    apply: async (iconId) => void icons.applied.push(iconId),
  };
  return icons;
}

function fakeCrashReports() {
  const reports: CrashReports & { enabled: boolean; reported: unknown[] } = {
    enabled: false,
    reported: [],
    setEnabled: (enabled) => void (reports.enabled = enabled),
    report: (error) => void reports.reported.push(error),
  };
  return reports;
}

let issuedIds = 0;

/** A valid UUID that is never issued twice in one test file, across restarts too. */
export function fakeId() {
  return `00000000-0000-4000-8000-${String(++issuedIds).padStart(12, "0")}`;
}

function allFakes() {
  return {
    api: fakeApi(),
    appIcons: fakeAppIcons(),
    billing: fakeBilling(),
    car: null,
    clock: fakeClock(),
    crashReports: fakeCrashReports(),
    lifecycle: fakeLifecycle(),
    locale: { tag: "en-IE", region: "IE", measurementSystem: "metric", uses24HourClock: true },
    location: fakeLocation(),
    map: createRecordingMap(),
    network: fakeNetwork(),
    newId: fakeId,
    sounds: fakeSounds(),
    speech: fakeSpeech(),
    storage: fakeStorage(),
    wakeLock: fakeWakeLock(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof allFakes>;

export function createFakeServices<Given extends Partial<Services> = object>(given?: Given) {
  return { ...allFakes(), ...given } as Omit<FakeServices, keyof Given> & Given;
}
