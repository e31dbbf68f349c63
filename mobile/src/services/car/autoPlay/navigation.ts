import type { MapTemplate } from "@iternio/react-native-auto-play";
import type { CarView } from "@/lib/car/screen";
import { createChangeCheck } from "./changeCheck";
import { panelManeuvers } from "./maneuvers";
import { estimates, routeChoice, tripPoint } from "./trips";

export interface Navigation {
  /** Go in the car's own route preview opens the session before the app hears of it. */
  startedByCar(): void;
  draw(view: CarView): void;
}

/** The car's navigation session: its maneuver panel and its estimates. */
export function createNavigation(map: MapTemplate): Navigation {
  const panelChanged = createChangeCheck();
  let session: { tripId?: string } | null = null;
  let panelId = 0;

  function stop(): void {
    if (session) map.stopNavigation();
    session = null;
  }

  return {
    startedByCar() {
      session = {};
    },
    draw({ screen, worldId, units }) {
      if (screen.kind !== "guidance") return stop();
      const { tripId, route, destination, progress } = screen;
      if ((session?.tripId ?? tripId) !== tripId) stop();
      if (!session)
        map.startNavigation({ id: tripId, routeChoice: routeChoice(route, destination, units) });
      session = { tripId };

      // For an id that it knows, CarPlay updates the distance and nothing else.
      if (panelChanged(tripId, route, progress.stepIndex, progress.showLanes, worldId)) panelId++;
      const remaining = estimates(progress.remainingMeters, progress.remainingSeconds, units);
      map.updateTravelEstimates([tripPoint(destination, remaining)]);
      map.updateManeuvers(panelManeuvers(screen, { worldId, units, panelId }));
    },
  };
}
