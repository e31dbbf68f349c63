import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { metersBetween } from "@elseway/shared";
import { LANDMARKS } from "../landmarks";
import { buildSampleTown } from "../sampleTown";

const town = buildSampleTown();
const drivable = town.ways.filter(({ tags }) => tags.maxspeed || tags.route === "ferry");

function reachedFromCentre(direction: "with traffic" | "against traffic") {
  const next = new Map<number, number[]>();
  const link = (from: number, to: number) => next.set(from, [...(next.get(from) ?? []), to]);
  for (const { refs, tags } of drivable) {
    const nodes = direction === "with traffic" ? refs : refs.toReversed();
    nodes.slice(1).forEach((node, index) => {
      link(nodes[index], node);
      if (!tags.oneway && !tags.junction) link(node, nodes[index]);
    });
  }
  const reached = new Set([town.node(LANDMARKS.centre)]);
  for (const node of reached) next.get(node)?.forEach((other) => reached.add(other));
  return reached;
}

describe("the sample town's streets", () => {
  it("can all be driven to and from, except in the caravan park", () => {
    const [there, back] = [reachedFromCentre("with traffic"), reachedFromCentre("against traffic")];
    const cutOff = drivable
      .filter(({ tags }) => !tags.highway?.startsWith("motorway"))
      .filter(({ refs }) => refs.some((node) => !there.has(node) || !back.has(node)));
    const elsewhere = cutOff.filter(
      ({ refs }) => metersBetween(town.nodes[refs[0] - 1], LANDMARKS.cutOffPocket) > 700,
    );
    assert.deepEqual(elsewhere, []);
    assert.ok(cutOff.some(({ tags }) => tags.name === "Caravan Loop"));
  });

  it("give each address to one building", () => {
    const addresses = town.ways
      .filter(({ tags }) => tags["addr:housenumber"])
      .map(({ tags }) => `${tags["addr:housenumber"]} ${tags["addr:street"]}`);
    assert.ok(addresses.length > 5000);
    assert.equal(new Set(addresses).size, addresses.length);
  });
});
