import { cheapest } from "@elseway/shared";
import { unitsApart, type XY } from "../../db/mercator";
import { groupBy } from "../groups";

/** An outline in more pieces than this is past mending. */
const MAX_PIECES = 60;

export function isClosed(refs: readonly number[]): boolean {
  return refs.length > 3 && refs[0] === refs.at(-1);
}

/** Joins ways end to end, in either direction. A chain stays open if some of its ways are missing. */
export function joinWays(ways: readonly number[][]): number[][] {
  const chains = ways.filter(isClosed);
  const unused = new Set(ways.filter((refs) => refs.length > 1 && !isClosed(refs)));
  const startingAt = groupBy(unused, (refs) => refs[0]);
  const endingAt = groupBy(unused, (refs) => refs.at(-1));

  for (const first of unused) {
    unused.delete(first);
    const chain = [...first];
    while (!isClosed(chain)) {
      const end = chain.at(-1)!;
      const touching = [...(startingAt.get(end) ?? []), ...(endingAt.get(end) ?? [])];
      const next = touching.find((refs) => unused.has(refs));
      if (!next) break;
      unused.delete(next);
      chain.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
    chains.push(chain);
  }
  return chains;
}

/**
 * Joins the pieces of an outline that the extract has cut, across the narrowest gap first, which
 * takes one bank of a river over to the other. Each line that it returns lacks only its last side.
 */
export function bridgeGaps(pieces: readonly XY[][]): XY[][] {
  const open = new Set(pieces.length <= MAX_PIECES ? pieces : []);
  const outlines: XY[][] = [];
  while (open.size > 0) {
    const ends = [...open].flatMap((line) => [0, line.length - 1].map((at) => ({ line, at })));
    const gaps = ends.flatMap((from, i) => ends.slice(i + 1).map((to) => [from, to]));
    const [from, to] = cheapest(gaps, ([a, b]) => unitsApart(a.line[a.at], b.line[b.at]))!;
    open.delete(from.line);
    open.delete(to.line);
    if (from.line === to.line) {
      outlines.push(from.line);
    } else {
      const before = from.at === 0 ? from.line.toReversed() : from.line;
      open.add(before.concat(to.at === 0 ? to.line : to.line.toReversed()));
    }
  }
  return outlines;
}
