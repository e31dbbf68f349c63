import { ApiError } from "@/lib/apiError";
import type { Api, Network } from "@/services/types";
import type { PanelStore } from "../panelStore";

interface AirplaneMode {
  api: Api;
  fetch: typeof fetch;
  network: Network;
}

/** The backend, the tiles and the network, all cut while the panel's switch is on. */
export function withAirplaneMode(panel: PanelStore, api: Api, network: Network): AirplaneMode {
  function cut<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      panel.getState().offline ? Promise.reject(new ApiError("unreachable")) : call(...args);
  }

  return {
    api: {
      termsUrl: api.termsUrl,
      search: cut(api.search),
      nearby: cut(api.nearby),
      routes: cut(api.routes),
      tileJson: cut(api.tileJson),
    },
    fetch: cut((input: URL | RequestInfo, init?: RequestInit) => fetch(input, init)),
    network: {
      onChange(listener) {
        const stops = [
          network.onChange((online) => listener(online && !panel.getState().offline)),
          panel.subscribe(
            (now, before) => now.offline !== before.offline && listener(!now.offline),
          ),
        ];
        return () => stops.forEach((stop) => stop());
      },
    },
  };
}
