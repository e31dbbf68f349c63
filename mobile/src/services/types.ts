import type {
  FoundPlace,
  LatLng,
  NearbyCategory,
  RouteOption,
  RouteRequest,
  TileJson,
  TravelMode,
} from "@elseway/shared";
import type { Fix, LocationAccess } from "@/lib/fix";
import type { Entitlement, PlanId } from "@/lib/records";
import type { DeviceLocale } from "@/lib/units";
import type { SoundName } from "@/worlds/types";
import type { CarDisplay } from "./car/types";
import type { MapService } from "./map/types";

export type Unsubscribe = () => void;

/** The backend. Every call rejects with an `ApiError`. */
export interface Api {
  termsUrl: string;
  search(query: string, near: LatLng | null, signal?: AbortSignal): Promise<FoundPlace[]>;
  nearby(category: NearbyCategory, near: LatLng, signal?: AbortSignal): Promise<FoundPlace[]>;
  routes(request: RouteRequest, signal?: AbortSignal): Promise<RouteOption[]>;
  tileJson(signal?: AbortSignal): Promise<TileJson>;
}

export interface Plan {
  id: PlanId;
  /** As the store words it, such as "£29.99". */
  price: string;
  /** Null when the store offers this user no trial. */
  trialDays: number | null;
}

/** The app store. Every call rejects when the store can't be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement | { cancelled: true }>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestAccess(level: "while-in-use" | "always"): Promise<LocationAccess>;
  openSystemSettings(): Promise<void>;
  lastKnown(): Promise<Fix | null>;
  /** Starts fixes for as long as the app is in front. Safe to call again. */
  watch(): Promise<void>;
  /** Starts fixes at guidance quality. Resolves to whether they go on with the screen locked. */
  startTrip(mode: TravelMode): Promise<{ inBackground: boolean }>;
  stopTrip(): Promise<void>;
  /** Where there are background fixes: keeps them coming between trips while a car shows the map. */
  setCarConnected?(connected: boolean): void;
  /** Fixes from `watch` and from a trip, the background task's included. */
  onFixes(listener: (fixes: Fix[]) => void): Unsubscribe;
  onCompass(listener: (heading: number) => void): Unsubscribe;
  /** Fires when the device reports a failure or a change that may mean access is different. */
  onAccessChange(listener: () => void): Unsubscribe;
}

export interface Speech {
  /** Replaces any speech under way, and settles when this one ends, fails or is stopped. */
  speak(text: string, volume: number): Promise<void>;
  /** Stops speech and gives other audio its full volume back. */
  stop(): void;
}

export interface Sounds {
  /** Settles when the sound ends or fails. */
  play(worldId: string, name: SoundName, volume: number): Promise<void>;
  stop(): void;
}

export interface Clock {
  nowMs(): number;
  /** About once a second while timers run. They may not, on a locked phone. */
  onTick(listener: (nowMs: number) => void): Unsubscribe;
}

export interface Network {
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  /** Fires each time that the phone's screen returns to the app. */
  onForeground(listener: () => void): Unsubscribe;
}

export interface WakeLock {
  hold(): void;
  release(): void;
}

export interface AppIcons {
  supported: boolean;
  /** Null applies the default icon. */
  apply(iconId: string | null): Promise<void>;
}

export interface CrashReports {
  setEnabled(enabled: boolean): void;
  report(error: unknown): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything outside the app. An entry point builds these and hands them in. */
export interface Services {
  api: Api;
  appIcons: AppIcons;
  billing: Billing;
  car: CarDisplay | null;
  clock: Clock;
  crashReports: CrashReports;
  lifecycle: Lifecycle;
  locale: DeviceLocale;
  location: LocationService;
  map: MapService;
  network: Network;
  newId(): string;
  sounds: Sounds;
  speech: Speech;
  storage: KeyValueStorage;
  wakeLock: WakeLock;
}
