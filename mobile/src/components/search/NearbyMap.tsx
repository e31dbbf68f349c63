import { boundsOf, NEARBY_RADIUS_METERS, toLngLat, type NearbyCategory } from "@elseway/shared";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CATEGORIES } from "@/data/wording";
import { useGo } from "@/hooks/useGo";
import { useHomeCamera } from "@/hooks/useHomeCamera";
import { usePosition } from "@/hooks/usePosition";
import { useRuntime } from "@/hooks/useRuntime";
import { useUnits } from "@/hooks/useUnits";
import { FAILURE_TEXT } from "@/lib/apiError";
import { formatDistance } from "@/lib/units";
import type { MapCamera } from "@/services/map/types";
import { space } from "@/theme";
import { PositionWanted } from "../map/LocationBanner";
import { MapScreen } from "../map/MapScreen";
import { TitleBar } from "../TitleBar";
import { PlaceList } from "./PlaceList";

/** The camera fits this many of the nearest results. */
const PLACES_IN_VIEW = 8;

export function NearbyMap({ category }: { category: NearbyCategory }): ReactNode {
  const { api } = useRuntime().services;
  const here = usePosition(200);
  const home = useHomeCamera();
  const go = useGo();
  const radius = formatDistance(NEARBY_RADIUS_METERS, useUnits());
  const {
    data: places,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["nearby", category, here],
    queryFn: here ? ({ signal }) => api.nearby(category, here, signal) : skipToken,
    placeholderData: keepPreviousData,
  });

  const fitted = useMemo((): MapCamera | null => {
    if (!here || !places?.length) return null;
    return {
      kind: "bounds",
      bounds: boundsOf([here, ...places.slice(0, PLACES_IN_VIEW)].map(toLngLat)),
    };
  }, [here, places]);
  const nothing = home.missedRegion
    ? {
        title: FAILURE_TEXT.outside_coverage.title,
        advice: `Elseway covers ${home.missedRegion.name}.`,
      }
    : { title: `Nothing within ${radius}`, advice: "Try another category, or search by name." };

  return (
    <MapScreen
      map={{ camera: fitted ?? home.camera, pins: places, onPressPlace: go.toPlace }}
      top={<TitleBar title={`${CATEGORIES[category].label} nearby`} />}
    >
      {here ? (
        <View style={styles.list}>
          <PlaceList
            compact
            results={{ places, error, loading: isFetching, retry: () => refetch() }}
            nothing={nothing}
            onPick={go.toPlace}
          />
        </View>
      ) : (
        <PositionWanted />
      )}
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  list: { height: 290, flexShrink: 1, marginHorizontal: -space.lg, marginVertical: -space.xs },
});
