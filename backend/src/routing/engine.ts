import { Actor, type Query } from "@valhallajs/valhallajs";
import { engineConfig } from "./engineConfig";
import type { OsrmReply } from "./osrm";

/** A road close to a point. `heading` is its direction there. */
export interface NearbyRoad {
  heading: number;
  edge_info: { names: string[] };
}

export type RouteFailure = "no road nearby" | "no path";

/** Valhalla, in this process. Calls run side by side on libuv's thread pool. */
export interface Engine {
  route(query: Query): Promise<OsrmReply | RouteFailure>;
  /** The nearest roads to each of the query's locations. */
  locate(query: Query): Promise<NearbyRoad[][]>;
}

/** By Valhalla's error code. Its ES module does not export the error's class. */
const FAILURES: Partial<Record<number, RouteFailure>> = {
  170: "no path",
  171: "no road nearby",
  442: "no path",
};

/**
 * The bindings cache an engine per thread under the address of its Actor and never free it. Were an
 * Actor collected, a new one at the same address would answer from the old graph.
 */
const everyActor: Actor[] = [];

export async function openEngine(graphDir: string): Promise<Engine> {
  const actor = new Actor(engineConfig(graphDir));
  everyActor.push(actor);
  // An Actor first reads its config on its first call. Let that not be a traveller's.
  await actor.status({});
  return {
    async route(query) {
      try {
        return (await actor.route(query)) as OsrmReply;
      } catch (error) {
        const failure = FAILURES[(error as { code: number }).code];
        if (!failure) throw error;
        return failure;
      }
    },
    async locate(query) {
      const found = await actor.locate({ ...query, verbose: true });
      return (found as { edges: NearbyRoad[] | null }[]).map(({ edges }) => edges ?? []);
    },
  };
}
