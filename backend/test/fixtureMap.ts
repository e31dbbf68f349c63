import { movePoint, type LatLng } from "@elseway/shared";

/** Makes the function that places a point so many metres east and north of an origin. */
export function gridAt(origin: LatLng): (east: number, north: number) => LatLng {
  return (east, north) => ({
    lat: movePoint(origin, north, 0).lat,
    lng: movePoint(origin, east, 90).lng,
  });
}

export function square({ lat, lng }: LatLng, sideMeters: number): LatLng[] {
  const at = gridAt({ lat, lng });
  const half = sideMeters / 2;
  return [at(-half, -half), at(half, -half), at(half, half), at(-half, half)];
}
