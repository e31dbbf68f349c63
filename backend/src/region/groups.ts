import { cheapest, type Bounds } from "@elseway/shared";
import Flatbush from "flatbush";
import type { XY } from "../db/mercator";

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export interface SpatialIndex<T> {
  touching(box: Bounds): T[];
  nearest(point: XY, maxUnits?: number): T | undefined;
}

export function indexByBox<T>(items: readonly T[], boxOf: (item: T) => Bounds): SpatialIndex<T> {
  if (items.length === 0) return { touching: () => [], nearest: () => undefined };
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...boxOf(item));
  tree.finish();
  return {
    touching: (box) => tree.search(...box).map((index) => items[index]),
    nearest: ([x, y], maxUnits) => items[tree.neighbors(x, y, 1, maxUnits)[0]],
  };
}

/** Groups items whose boxes touch, directly or through others. Each group starts with its first. */
export function clusters<T>(items: readonly T[], boxOf: (item: T) => Bounds): T[][] {
  if (items.length === 1) return [[...items]];
  const index = indexByBox(items, boxOf);
  const remaining = new Set(items);
  const groups: T[][] = [];
  for (const first of remaining) {
    remaining.delete(first);
    const group = [first];
    for (const member of group) {
      for (const other of index.touching(boxOf(member))) {
        if (remaining.delete(other)) group.push(other);
      }
    }
    groups.push(group);
  }
  return groups;
}

export function commonest<T>(values: readonly (T | null | undefined)[]): T | undefined {
  const known = values.filter((value): value is T => value != null);
  return cheapest(groupBy(known, (value) => value).values(), (same) => -same.length)?.[0];
}
