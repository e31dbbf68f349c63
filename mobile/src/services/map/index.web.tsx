import "maplibre-gl/dist/maplibre-gl.css";
import { Asset } from "expo-asset";
import { useLayoutEffect, useRef, type ReactElement } from "react";
import { createStage, type Stage } from "./browser/stage";
import { openSupplies, type Supplies } from "./browser/supplies";
import { createClaims, useClaim } from "./claims";
import type { MapOptions, MapService, MapViewProps } from "./types";

const NOTICE_CSS =
  "position: absolute; inset: 40% 32px auto; padding: 16px; text-align: center; " +
  "font: 16px sans-serif; color: white; background: black";

/** Without a map, the cards and the voice can still guide. */
function openStage(supplies: Supplies, view: MapViewProps): Stage {
  try {
    return createStage(supplies, view);
  } catch (error) {
    console.warn(error);
    const element = document.createElement("p");
    element.textContent = "The map needs WebGL 2, which this browser has turned off.";
    element.style.cssText = NOTICE_CSS;
    return { element, show() {} };
  }
}

/** The map in a browser, on MapLibre GL JS. */
export function createMapService(options: MapOptions = {}): MapService {
  const supplies = openSupplies(options.fetch ?? fetch, (file) => Asset.fromModule(file).uri);
  const claims = createClaims();
  const stages: Partial<Record<MapViewProps["display"], Stage>> = {};

  function MapView(props: MapViewProps): ReactElement {
    const host = useRef<HTMLDivElement>(null);
    const owns = useClaim(claims, props);

    useLayoutEffect(() => {
      if (!owns) return;
      const { element, show } = (stages[props.display] ??= openStage(supplies, props));
      if (element.parentElement !== host.current) host.current?.append(element);
      show(props);
      return props.puck.subscribe(() => show(props));
    }, [owns, props]);

    return <div ref={host} style={{ position: "absolute", inset: 0 }} />;
  }

  const { keepRouteTiles, releaseRouteTiles } = supplies.tiles;
  return { MapView, keepRouteTiles, releaseRouteTiles };
}
