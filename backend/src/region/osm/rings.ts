import { groupBy } from "../groups";

export function isClosed(refs: readonly number[]): boolean {
  return refs.length > 3 && refs[0] === refs.at(-1);
}

/** Joins ways end to end, in either direction, and keeps the chains that close. */
export function joinRings(ways: readonly number[][]): number[][] {
  const rings = ways.filter(isClosed);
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
    if (isClosed(chain)) rings.push(chain);
  }
  return rings;
}
