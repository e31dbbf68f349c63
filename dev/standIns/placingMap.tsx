import type { LatLng } from "@elseway/shared";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { MapService, MapViewProps } from "@/services/map/types";
import type { PanelStore } from "../panelStore";

/** The real map, except that after "Put me here" the next tap moves the simulated position. */
export function withPlacing(
  map: MapService,
  panel: PanelStore,
  putAt: (point: LatLng) => void,
): MapService {
  function place({ lat, lng }: LatLng): void {
    panel.setState({ placing: false });
    putAt({ lat, lng });
  }

  function MapView(props: MapViewProps): ReactNode {
    const placing = useStore(panel, (state) => state.placing);
    return (
      <map.MapView {...props} {...(placing && { onPressGround: place, onPressPlace: place })} />
    );
  }

  return { ...map, MapView };
}
