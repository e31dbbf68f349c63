import type { Stores } from "@/store/stores";
import type { Services } from "./types";

const RETRY_MS = 10_000;

/** Keeps the stored TileJSON current, and tries again for as long as the backend is out of reach. */
export function syncRegion({ api, clock, lifecycle, network }: Services, { region }: Stores): void {
  let retryAtMs = Infinity;

  async function refresh(): Promise<void> {
    retryAtMs = Infinity;
    try {
      const tiles = await api.tileJson();
      const changed = JSON.stringify(tiles) !== JSON.stringify(region.getState().tiles);
      if (changed) region.setState({ tiles });
    } catch {
      retryAtMs = clock.nowMs() + RETRY_MS;
    }
  }

  lifecycle.onForeground(refresh);
  network.onChange((online) => online && refresh());
  clock.onTick((nowMs) => nowMs >= retryAtMs && refresh());
  void refresh();
}
