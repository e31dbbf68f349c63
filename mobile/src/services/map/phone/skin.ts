import type { TileJson } from "@elseway/shared";
import type { StyleSpecification } from "@maplibre/maplibre-gl-style-spec";
import { useEffect, useEffectEvent, useState } from "react";
import { drawnLayers, streetsSource } from "@/lib/map/style";
import { SOURCES } from "@/lib/map/styleContract";
import { WORLD_ASSETS } from "../assets";
import type { MapViewProps } from "../types";
import type { UnpackedFiles } from "./unpack";

/** A world on a region, as a style for MapLibre Native. */
export interface Skin {
  worldId: string;
  tileUrl: string | undefined;
  style: StyleSpecification;
  /** Given an object, the bridge would write it out again at every render. */
  styleJson: string;
}

export interface SkinChange {
  skin: Skin;
  /** A picture of the old world, to hold over the map while the new one loads. */
  cover: string | null;
  onCoverShown(): void;
  onFullyDrawn(): void;
}

const PICTURE_LIMIT_MS = 1000;
export const COVER_LIMIT_MS = 2000;

/**
 * The overlays' sources are left out. The bridge gives data to a source that it makes itself after
 * each change of style, but leaves one that it finds in the style empty.
 */
function skinOf(files: UnpackedFiles, worldId: string, tiles: TileJson | null): Skin {
  const { style } = WORLD_ASSETS[worldId];
  const streets = tiles && { [SOURCES.streets]: streetsSource(tiles) };
  const drawn: StyleSpecification = {
    ...style,
    sprite: files.sprite(worldId),
    glyphs: files.glyphs,
    sources: { [SOURCES.overview]: { type: "geojson", data: files.overview }, ...streets },
    layers: drawnLayers(style, tiles),
  };
  return { worldId, tileUrl: tiles?.tiles[0], style: drawn, styleJson: JSON.stringify(drawn) };
}

/** Changes the style under a picture of the old one, so that no half-drawn frame is seen. */
export function useSkin(
  files: UnpackedFiles,
  { worldId, tiles }: MapViewProps,
  takePicture: () => Promise<string | null>,
): SkinChange {
  const [skin, setSkin] = useState(() => skinOf(files, worldId, tiles));
  const [change, setChange] = useState<{ cover: string; next: Skin } | null>(null);
  const tileUrl = tiles?.tiles[0];
  const outOfDate = skin.worldId !== worldId || skin.tileUrl !== tileUrl;

  const beginChange = useEffectEvent(() => {
    const next = skinOf(files, worldId, tiles);
    let wanted = true;
    const timer = setTimeout(() => setSkin(next), PICTURE_LIMIT_MS);
    void takePicture()
      .catch(() => null)
      .then((cover) => {
        if (wanted && cover) setChange({ cover, next });
        else if (wanted) setSkin(next);
      });
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  });
  useEffect(() => (outOfDate ? beginChange() : undefined), [outOfDate, worldId, tileUrl]);

  useEffect(() => {
    if (!change) return;
    const timer = setTimeout(() => setChange(null), COVER_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [change]);

  return {
    skin,
    cover: change?.cover ?? null,
    onCoverShown: () => change && outOfDate && setSkin(change.next),
    onFullyDrawn: () => !outOfDate && setChange(null),
  };
}
