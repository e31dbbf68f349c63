import type { Place, Units } from "@elseway/shared";
import { destinationSections } from "@/lib/car/destinations";
import type { CarGuidance, CarIntent, CarMessage, CarScreen, CarSection } from "@/lib/car/screen";
import type { GuidanceProgress } from "@/lib/guidance/view";
import { resolveUnits } from "@/lib/units";
import type { ActiveTrip } from "@/store/guidanceStore";
import { worldById } from "@/worlds/catalogue";
import type { Runtime } from "../runtime";
import type { Unsubscribe } from "../types";
import * as messages from "./messages";
import { searchRoutes, type RouteSearch } from "./routeSearch";
import type { CarDisplay } from "./types";

/** What the driver has opened or dismissed. It starts afresh when a trip begins or ends. */
const UNTOUCHED = { overview: false, askingEnd: false, declinedEnd: false, summaryDue: false };

function say(message: CarMessage): CarScreen {
  return { kind: "message", message };
}

function searchScreen({ destination, state }: RouteSearch): CarScreen {
  const now = state();
  if (now.kind === "found") return { ...now, kind: "preview", destination };
  if (now.kind === "failed") return say(messages.failed(now.failure));
  return say(messages.waiting(now.kind, destination));
}

/**
 * Shows the app's state on a connected car and carries out what the driver asks for, until the
 * returned function is called. The trip itself, and its voice, belong to the guidance service.
 */
export function presentCar(runtime: Runtime, car: CarDisplay): Unsubscribe {
  const { stores, guidance, services } = runtime;
  let choices = { ...UNTOUCHED };
  let search: RouteSearch | null = null;
  let sections: CarSection[] | null = null;

  const units = (): Units => resolveUnits(stores.settings.getState().units, services.locale);

  function guidanceScreen(trip: ActiveTrip, progress: GuidanceProgress): CarGuidance {
    const { notice, muted } = stores.guidance.getState();
    const asking = choices.askingEnd || (progress.offerEnd && !choices.declinedEnd);
    return {
      kind: "guidance",
      tripId: trip.id,
      destination: trip.destination,
      route: trip.route,
      progress,
      notice,
      question: asking ? messages.endQuestion(trip, progress.drivenMeters) : null,
      muted,
      overview: choices.overview,
    };
  }

  function obstacle(): CarMessage | null {
    return messages.obstacle({ ...stores.device.getState(), ...stores.settings.getState() });
  }

  function currentScreen(): CarScreen {
    const { trip, progress, finishedTripId } = stores.guidance.getState();
    if (trip && progress) return guidanceScreen(trip, progress);

    const { trips } = stores.trips.getState();
    const finished = choices.summaryDue && trips.find(({ id }) => id === finishedTripId);
    const message = finished ? messages.summary(finished, units()) : obstacle();
    if (message) return say(message);
    if (search) return searchScreen(search);

    sections ??= destinationSections({ ...stores.places.getState(), trips });
    return sections.length > 0 ? { kind: "destinations", sections } : say(messages.NO_PLACES);
  }

  function show(): void {
    if (!stores.device.getState().ready) return;
    const worldId = worldById(stores.settings.getState().worldId).id;
    car.show({ worldId, units: units(), screen: currentScreen() });
  }

  function searchFor(destination: Place | undefined): void {
    search?.close();
    search = destination ? searchRoutes(runtime, destination, show) : null;
  }

  function go(routeId: string): void {
    search?.choose(routeId);
    const screen = currentScreen();
    if (screen.kind !== "preview") return;
    guidance.start({ destination: screen.destination, mode: "drive", route: screen.chosen });
  }

  function carryOut(intent: CarIntent): void {
    const { trip, progress, muted } = stores.guidance.getState();
    switch (intent.kind) {
      case "choose-place":
        return searchFor(trip ? undefined : intent.place);
      case "choose-route":
        return search?.choose(intent.routeId);
      case "retry":
        return searchFor(search?.destination);
      case "go":
        return go(intent.routeId);
      case "accept-safety":
        return stores.settings.getState().change({ safetyAcknowledged: true });
      case "mute":
        return guidance.setMuted(!muted);
      case "end":
        return guidance.end();
      case "overview":
        choices.overview = !choices.overview;
        return;
      case "ask-end":
        choices.askingEnd = true;
        return;
      case "back":
        choices = { ...UNTOUCHED, overview: choices.overview, declinedEnd: !!progress?.offerEnd };
        return searchFor(undefined);
    }
  }

  function relist(): void {
    sections = null;
    show();
  }

  const stops = [
    car.onIntent((intent) => {
      carryOut(intent);
      show();
    }),
    stores.guidance.subscribe((now, before) => {
      if (now.trip?.id !== before.trip?.id) {
        choices = { ...UNTOUCHED, summaryDue: now.trip === null };
        searchFor(undefined);
      }
      show();
    }),
    stores.device.subscribe((now, before) => {
      // A new fix moves only the puck, which the map follows by itself.
      if (now.fix === before.fix || !now.fix) show();
    }),
    stores.settings.subscribe(show),
    stores.places.subscribe(relist),
    stores.trips.subscribe(relist),
  ];
  show();

  return () => {
    searchFor(undefined);
    stops.forEach((stop) => stop());
  };
}
