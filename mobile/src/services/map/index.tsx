import { LogManager } from "@maplibre/maplibre-react-native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { createStore, useStore } from "zustand";
import type { CameraPose, ViewSize } from "@/lib/map/pose";
import { createClaims, useClaim } from "./claims";
import { createDriver } from "./phone/driver";
import { PhoneMap } from "./phone/PhoneMap";
import { createRoutePacks } from "./phone/routePacks";
import { unpackFiles, type UnpackedFiles } from "./phone/unpack";
import type { MapOptions, MapService, MapViewProps } from "./types";

const UNPACK_RETRY_MS = 5000;

/**
 * The map on a phone or in a car, on MapLibre Native. A native view can't move between screens, so
 * each view has its own, and a new one starts from where its display's camera last was.
 */
export function createMapService(_options: MapOptions = {}): MapService {
  const claims = createClaims();
  const unpacked = createStore<{ files?: UnpackedFiles }>(() => ({}));
  const lastPoses: Partial<Record<MapViewProps["display"], CameraPose>> = {};

  // With no signal MapLibre logs every failed tile, and a tile's number tells where the user is.
  LogManager.onLog(({ tag, message }) => tag === "Mbgl-HttpRequest" || /\btiles?\b/i.test(message));

  function unpack(): void {
    unpackFiles().then(
      (files) => unpacked.setState({ files }),
      (error) => {
        console.warn("The map's pictures and fonts could not be unpacked.", error);
        setTimeout(unpack, UNPACK_RETRY_MS);
      },
    );
  }
  unpack();

  function MapView(view: MapViewProps): ReactElement {
    const { display } = view;
    const owns = useClaim(claims, view);
    const { files } = useStore(unpacked);
    const [size, setSize] = useState<ViewSize | null>(null);
    const [driver] = useState(() =>
      createDriver(lastPoses[display] ?? null, (pose) => (lastPoses[display] = pose)),
    );

    function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      if (layout.width > 0 && layout.height > 0) setSize(layout);
    }

    return (
      <View testID={`map-${display}`} style={StyleSheet.absoluteFill} onLayout={onLayout}>
        {files && size && <PhoneMap {...{ view, driver, files, size, owns }} />}
      </View>
    );
  }

  return { MapView, ...createRoutePacks() };
}
