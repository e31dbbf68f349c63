import { toLatLng } from "@elseway/shared";
import {
  Camera,
  Map as NativeMap,
  type MapRef,
  type PressEvent,
  type ViewStateChangeEvent,
} from "@maplibre/maplibre-react-native";
import { useEffect, useMemo, useRef, type ReactElement } from "react";
import { Image, StyleSheet, type NativeSyntheticEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStore } from "zustand";
import { cameraOptions, MAX_ZOOM, MIN_ZOOM, type ViewSize } from "@/lib/map/pose";
import { answerTap, tappableLayerIds, thumbBox } from "@/lib/map/taps";
import type { MapViewProps } from "../types";
import type { Driver } from "./driver";
import { Overlays } from "./Overlays";
import { PinnedPuck } from "./PinnedPuck";
import { useSkin } from "./skin";
import type { UnpackedFiles } from "./unpack";

interface PhoneMapProps {
  view: MapViewProps;
  driver: Driver;
  files: UnpackedFiles;
  size: ViewSize;
  /** A map that doesn't own its display stands still, and so draws nothing. */
  owns: boolean;
}

type RegionEvent = NativeSyntheticEvent<ViewStateChangeEvent>;

export function PhoneMap({ view, driver, files, size, owns }: PhoneMapProps): ReactElement {
  const map = useRef<MapRef>(null);
  const styled = useRef(false);
  const userMoving = useRef(false);
  const reducedMotion = useReducedMotion();
  const firstPose = useStore(driver.drawn, (drawn) => drawn.firstPose);
  const firstView = useMemo(() => (firstPose ? cameraOptions(firstPose) : undefined), [firstPose]);
  const { skin, cover, onCoverShown, onFullyDrawn } = useSkin(files, view, async () =>
    owns && styled.current && map.current
      ? map.current.createStaticMapImage({ output: "base64" })
      : null,
  );

  useEffect(() => {
    if (!owns) return;
    const show = (): void => driver.show(view, size, reducedMotion);
    show();
    return view.puck.subscribe(show);
  }, [driver, owns, view, size, reducedMotion]);
  useEffect(() => (owns ? driver.stop : undefined), [driver, owns]);

  function onStyleLoaded(): void {
    styled.current = true;
    driver.resendCamera();
  }

  async function onPress({ nativeEvent }: NativeSyntheticEvent<PressEvent>): Promise<void> {
    const layers = tappableLayerIds(skin.style.layers);
    const hits = await map.current?.queryRenderedFeatures(thumbBox(nativeEvent.point), { layers });
    answerTap(hits ?? [], toLatLng(nativeEvent.lngLat), view);
  }

  function onMove({ nativeEvent }: RegionEvent): void {
    if (!nativeEvent.userInteraction) return;
    driver.yieldTo(nativeEvent);
    if (!userMoving.current) view.onUserMove?.();
    userMoving.current = true;
  }

  function onRest({ nativeEvent }: RegionEvent): void {
    if (!userMoving.current) return;
    userMoving.current = false;
    if (nativeEvent.userInteraction) driver.yieldTo(nativeEvent);
  }

  return (
    <>
      <NativeMap
        ref={map}
        style={StyleSheet.absoluteFill}
        mapStyle={skin.styleJson}
        // A surface can't fade or slide with its screen, or lie over another screen's map.
        androidView="texture"
        attribution={false}
        logo={false}
        compass={false}
        touchPitch={false}
        onPress={onPress}
        onRegionWillChange={onMove}
        onRegionIsChanging={onMove}
        onRegionDidChange={onRest}
        onDidFinishLoadingStyle={onStyleLoaded}
        onDidFinishRenderingMapFully={onFullyDrawn}
      >
        <Camera
          ref={driver.attachCamera}
          initialViewState={firstView}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        <Overlays driver={driver} skin={skin} content={view} />
      </NativeMap>
      {cover && (
        <Image
          testID="map-cover"
          source={{ uri: cover }}
          fadeDuration={0}
          onLoadEnd={onCoverShown}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PinnedPuck driver={driver} worldId={skin.worldId} />
    </>
  );
}
