import { TRAVEL_MODES, type Place, type TravelMode } from "@elseway/shared";
import { useState, type ReactNode } from "react";
import { MODE_LABELS } from "@/data/wording";
import { usePlaceCamera } from "@/hooks/usePlaces";
import { usePreviewScene } from "@/hooks/usePreviewScene";
import { useRoutePreview, type RoutePreview } from "@/hooks/useRoutePreview";
import { useSelect } from "@/hooks/useRuntime";
import { FAILURE_TEXT, failureOf } from "@/lib/apiError";
import type { MapCamera } from "@/services/map/types";
import { Banner } from "../Banner";
import { PositionWanted } from "../map/LocationBanner";
import { MapScreen } from "../map/MapScreen";
import { Segments } from "../Segments";
import { FailureMessage, StateMessage } from "../StateMessage";
import { TitleBar } from "../TitleBar";
import { RouteList } from "./RouteList";
import { StartButton } from "./StartButton";
import { PanelScroll } from "../PanelScroll";

const MODES = TRAVEL_MODES.map((mode) => ({ value: mode, label: MODE_LABELS[mode], icon: mode }));
const FREE: MapCamera = { kind: "free" };

function RouteChoices({
  hasFix,
  routes,
  chosen,
  warning,
  error,
  choose,
  retry,
}: RoutePreview): ReactNode {
  if (!hasFix) return <PositionWanted />;
  if (!routes && error) return <FailureMessage compact error={error} onRetry={retry} />;
  if (!routes) return <StateMessage compact icon="loading" title="Finding routes" />;
  return (
    <>
      {!!error && (
        <Banner
          icon="offline"
          text={FAILURE_TEXT[failureOf(error)].title}
          action={{ label: "Retry", onPress: retry }}
        />
      )}
      {warning && <Banner icon="warning" text={warning} />}
      <RouteList routes={routes} chosen={chosen} onChoose={choose} />
    </>
  );
}

export function RoutePlanner({ destination }: { destination: Place }): ReactNode {
  const lastMode = useSelect("trips", ({ trips }) => trips.at(-1)?.mode);
  const [mode, setMode] = useState<TravelMode>(lastMode ?? "drive");
  /** Once the user has moved the map, a refresh of the routes leaves it alone. */
  const [moved, setMoved] = useState(false);
  const preview = useRoutePreview(destination, mode);
  const { chosen } = preview;

  const atDestination = usePlaceCamera(destination);
  const { camera: fitted = atDestination, routes } = usePreviewScene({ ...preview, destination });

  function changeMode(next: TravelMode): void {
    setMode(next);
    setMoved(false);
  }

  return (
    <MapScreen
      map={{
        camera: moved ? FREE : fitted,
        routes,
        destination,
        onPressRoute: preview.choose,
        onUserMove: () => setMoved(true),
      }}
      top={<TitleBar title={destination.name} variant="headline" />}
    >
      <Segments label="Travel mode" options={MODES} value={mode} onChange={changeMode} />
      <PanelScroll>
        <RouteChoices {...preview} />
      </PanelScroll>
      {chosen && preview.hasFix && <StartButton plan={{ destination, mode, route: chosen }} />}
    </MapScreen>
  );
}
