import { once } from "node:events";
import { Refusal } from "@elseway/shared";
import { Semaphore, withTimeout } from "async-mutex";
import type { RequestHandler } from "express";
import { MAX_QUEUE_MS, type Capacity } from "./limits";

/** Runs work in turn. It refuses at once if the queue is full, or later if the turn never comes. */
export type Gate = <T>(work: () => Promise<T>) => Promise<T>;

export function createGate({ running, waiting, maxWaitMs = MAX_QUEUE_MS }: Capacity): Gate {
  const busy = new Refusal("unavailable", "The server is busy. Try again shortly.");
  const turns = withTimeout(new Semaphore(running), maxWaitMs, busy);
  let admitted = 0;
  return async (work) => {
    if (admitted >= running + waiting) throw busy;
    admitted++;
    try {
      return await turns.runExclusive(work);
    } finally {
      admitted--;
    }
  };
}

/** Holds a turn until the reply is sent. A caller who hung up while waiting costs no work. */
export function shedOverload(capacity: Capacity): RequestHandler {
  const gate = createGate(capacity);
  return (_req, res, next) =>
    gate(async () => {
      if (res.closed) return;
      const closed = once(res, "close");
      next();
      await closed;
    });
}
