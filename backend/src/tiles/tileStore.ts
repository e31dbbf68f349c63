import { Refusal } from "@elseway/shared";
import { LRUCache } from "lru-cache";
import { createGate } from "../middleware/overload";
import type { TileAddress } from "./tileGrid";
import type { TileMaker } from "./tileMaker";

export interface TileStore {
  /** `isWanted` says whether the caller is still waiting. Throws a Refusal under overload. */
  get(tile: TileAddress, isWanted: () => boolean): Promise<Buffer>;
}

interface Order {
  bytes: Promise<Buffer>;
  callers: (() => boolean)[];
}

const DEFAULT_LIMITS = { cacheBytes: 256 * 2 ** 20, maxWaiting: 200 };

/** The key and bookkeeping of an entry, so that empty tiles also fill the cache. */
const ENTRY_BYTES = 512;
/** The map has no 10 s timeout, and a refused tile leaves a hole in it, so tiles wait longer. */
const MAX_WAIT_MS = 30_000;

/**
 * Makes each tile once, however many ask for it, and keeps the most recently used. A tile whose
 * callers have all panned away before its turn is not made, and a failure is not remembered.
 */
export function createTileStore(maker: TileMaker, limits = DEFAULT_LIMITS): TileStore {
  const cache = new LRUCache<string, Buffer>({
    maxSize: limits.cacheBytes,
    sizeCalculation: (bytes) => bytes.length + ENTRY_BYTES,
  });
  const orders = new Map<string, Order>();
  const inTurn = createGate({
    running: maker.concurrency,
    waiting: limits.maxWaiting,
    maxWaitMs: MAX_WAIT_MS,
  });

  function placeOrder(key: string, tile: TileAddress): Order {
    const callers: Order["callers"] = [];
    const bytes = inTurn(async () => {
      if (!callers.some((isWanted) => isWanted())) {
        throw new Refusal("unavailable", "The tile was cancelled.");
      }
      const made = await maker.make(tile);
      cache.set(key, made);
      return made;
    }).finally(() => orders.delete(key));
    const order = { bytes, callers };
    orders.set(key, order);
    return order;
  }

  return {
    async get(tile, isWanted) {
      const key = `${tile.z}/${tile.x}/${tile.y}`;
      const cached = cache.get(key);
      if (cached) return cached;
      const order = orders.get(key) ?? placeOrder(key, tile);
      order.callers.push(isWanted);
      return order.bytes;
    },
  };
}
