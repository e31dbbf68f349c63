import {
  HybridAutoPlay,
  MapTemplate,
  type MapHeaderActions,
  type MapTemplateConfig,
  type TextButton,
} from "@iternio/react-native-auto-play";
import type { CarIntent, CarScreen, CarView } from "@/lib/car/screen";
import { createAlerts } from "./alerts";
import { createChangeCheck } from "./changeCheck";
import { createNavigation } from "./navigation";
import { createOverlays } from "./overlays";

export interface SessionOptions {
  /** Draws the map, under the car's own controls. */
  Surface: MapTemplateConfig["component"];
  onError(error: unknown): void;
}

export interface Session {
  show(view: CarView): void;
  close(): void;
}

/**
 * The templates of one connection. A car takes time over each change of screen, so changes go one
 * at a time, and views that were overtaken meanwhile are skipped.
 */
export function openSession(
  { Surface, onError }: SessionOptions,
  send: (intent: CarIntent) => void,
): Session {
  let latest: CarView | null = null;
  let due = false;
  let closed = false;
  let overlayHidden = false;

  const map = new MapTemplate({
    component: Surface,
    onStopNavigation() {
      // Other navigation has taken over. Android says the same on unplugging, which ends no trip.
      if (HybridAutoPlay.isConnected()) send({ kind: "end" });
    },
  });
  const navigation = createNavigation(map);
  const drawAlert = createAlerts(map, send);
  const drawOverlay = createOverlays(map, {
    send,
    onHide: () => setOverlayHidden(true),
    onGo(routeId) {
      navigation.startedByCar();
      send({ kind: "go", routeId });
    },
  });
  const buttonsChanged = createChangeCheck();
  let drawing = map.setRootTemplate().catch(report);

  /** Calls that were under way when the car was unplugged fail, and that is no fault. */
  function report(error: unknown): void {
    if (!closed) onError(error);
  }

  function buttonsFor(screen: CarScreen): MapHeaderActions<MapTemplate> {
    const button = (title: string, onPress: () => void): TextButton => ({
      type: "text",
      title,
      onPress,
    });
    if (screen.kind !== "guidance") {
      const open = button("Where to?", () => setOverlayHidden(false));
      return { android: [open], ios: { leadingNavigationBarButtons: [open] } };
    }
    const mute = button(screen.muted ? "Unmute" : "Mute", () => send({ kind: "mute" }));
    const overview = button(screen.overview ? "Resume" : "Overview", () =>
      send({ kind: "overview" }),
    );
    const end = button("End", () => send({ kind: "ask-end" }));
    return {
      android: [mute, overview, end],
      ios: { leadingNavigationBarButtons: [mute, overview], trailingNavigationBarButtons: [end] },
    };
  }

  async function draw(): Promise<void> {
    due = false;
    const view = latest;
    if (!view || closed) return;
    await drawOverlay(view, overlayHidden);
    if (closed) return;
    navigation.draw(view);
    drawAlert(view.screen);
    const trip = view.screen.kind === "guidance" ? view.screen : null;
    if (buttonsChanged(trip?.muted, trip?.overview))
      await map.setHeaderActions(buttonsFor(view.screen));
  }

  function redraw(): void {
    if (!due) drawing = drawing.then(draw).catch(report);
    due = true;
  }

  function setOverlayHidden(hidden: boolean): void {
    overlayHidden = hidden;
    redraw();
  }

  return {
    show(view) {
      if (view.screen.kind !== latest?.screen.kind) overlayHidden = false;
      latest = view;
      redraw();
    },
    close() {
      closed = true;
    },
  };
}
