import { boundsOf, decodeLine, toLngLat, type Place, type RouteOption } from "@elseway/shared";
import { useMemo } from "react";
import { formatDuration } from "@/lib/units";
import type { MapCamera, MapRoute } from "@/services/map/types";

interface Preview {
  destination: Place;
  routes: RouteOption[];
  chosen: RouteOption;
}

interface PreviewScene {
  camera?: MapCamera;
  routes?: MapRoute[];
}

/** What a map shows of the routes on offer, on the phone or in the car. Empty until there are some. */
export function usePreviewScene({
  destination,
  routes: options,
  chosen,
}: Partial<Preview>): PreviewScene {
  const camera = useMemo((): MapCamera | undefined => {
    if (!options || !destination) return undefined;
    const points = options.flatMap(({ geometry }) => decodeLine(geometry));
    return { kind: "bounds", bounds: boundsOf([...points, toLngLat(destination)]) };
  }, [options, destination]);
  const routes = useMemo(
    () =>
      options?.map((option) => ({
        option,
        chosen: option === chosen,
        label: formatDuration(option.seconds),
      })),
    [options, chosen],
  );
  return { camera, routes };
}
