import { GeoJSONSource, Layer } from "@maplibre/maplibre-react-native";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import type { MapContent } from "@/lib/map/content";
import { NOTHING } from "@/lib/map/geoJson";
import { OVERLAY_IDS, OVERLAY_MAX_ZOOM, type OverlayId } from "@/lib/map/overlays";
import { layerSettings } from "@/lib/map/style";
import { LAYERS, SOURCES } from "@/lib/map/styleContract";
import type { Driver } from "./driver";
import type { Skin } from "./skin";

interface SourceProps {
  driver: Driver;
  id: OverlayId | typeof SOURCES.puck;
  children?: ReactNode;
}

function Source({ driver, id, children }: SourceProps): ReactElement {
  const data = useStore(driver.drawn, (drawn) => drawn[id] ?? NOTHING);
  return (
    <GeoJSONSource id={id} data={data} maxzoom={OVERLAY_MAX_ZOOM}>
      {children}
    </GeoJSONSource>
  );
}

interface OverlaysProps {
  driver: Driver;
  skin: Skin;
  content: MapContent;
}

/**
 * Fills the overlays' sources. A `Layer` with the id of one in the style takes it over; these sit
 * inside a source because Android finds only such layers again after a change of style.
 */
export function Overlays({ driver, skin, content }: OverlaysProps): ReactElement {
  const { night, places, streetNames } = layerSettings(skin.style, content);
  const hasStreets = skin.tileUrl !== undefined;
  return (
    <>
      {OVERLAY_IDS.map((id) => (
        <Source key={id} driver={driver} id={id} />
      ))}
      <Source driver={driver} id={SOURCES.puck}>
        <Layer id={LAYERS.night} type="background" layout={{ visibility: night }} />
        {hasStreets && <Layer id={LAYERS.places} type="symbol" layout={{ visibility: places }} />}
        {hasStreets && <Layer id={LAYERS.streetNames} type="symbol" filter={streetNames} />}
      </Source>
    </>
  );
}
