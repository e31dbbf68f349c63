import type { XY } from "../../db/mercator";
import { commonest } from "../groups";
import { positionOf, type Feature } from "../osm/features";
import { nameOf } from "../osm/names";
import { distinctAddresses, postcodes, type Door } from "./addresses";
import { addressOf, providerIdOf, type Entry } from "./entry";
import { distinctLocalities, localityFinder, localityOf, type Locality } from "./localities";
import { withLocalKeywords } from "./localKeywords";
import { distinctPois, poiOf, type Poi } from "./pois";
import { joinStreets, streetFinder, streetWayOf, type StreetWay } from "./streets";
import { terminalFinder } from "./terminals";

/** Gathers what can be searched for as an extract is read, and then lists each thing once. */
export class Gazetteer {
  private readonly localities: Locality[] = [];
  private readonly ways: StreetWay[] = [];
  private readonly pois: Poi[] = [];
  private readonly doors: Door[] = [];
  private readonly terminals: Feature[] = [];

  add(feature: Feature): void {
    const { tags, entrance } = feature;
    const name = nameOf(tags);
    const locality = name ? localityOf(feature, name) : undefined;
    const way = streetWayOf(feature);
    const poi = locality || way ? undefined : poiOf(feature, name);
    if (locality) this.localities.push(locality);
    if (way) this.ways.push(way);
    if (poi) this.pois.push(poi);
    if (tags.aeroway === "terminal") this.terminals.push(feature);
    if (tags["addr:housenumber"] || tags["addr:postcode"]) {
      const providerId = providerIdOf(feature);
      this.doors.push({
        providerId,
        address: addressOf(tags),
        point: positionOf(feature),
        entrance,
      });
    }
  }

  /** The largest town that the extract covers, or failing that the one most addresses name. */
  mainTown(isCovered: (point: XY) => boolean): { name?: string; point?: XY } {
    const town = this.localities
      .filter(({ line }) => line === "town")
      .sort((a, b) => a.rank - b.rank || b.weight - a.weight)
      .find(({ point }) => isCovered(point));
    return town ?? { name: commonest(this.doors.map(({ address }) => address.town)) };
  }

  /** Every entry. What its address lacks is taken from the nearest street and localities. */
  *entries(numberFirst: boolean): Generator<Entry> {
    const localities = distinctLocalities(this.localities);
    const townAt = localityFinder(localities, "town");
    const districtAt = localityFinder(localities, "district");
    function* located(entries: Iterable<Entry>): Generator<Entry> {
      for (const entry of entries) {
        entry.address.district ??= districtAt(entry.point)?.name;
        entry.address.town ??= townAt(entry.point)?.name;
        yield entry;
      }
    }

    for (const locality of localities) {
      if (locality.line !== "town") locality.address.town = townAt(locality.point)?.name;
      yield locality;
    }
    yield* located(joinStreets(this.ways));
    yield* located(postcodes(this.doors));

    const streetAt = streetFinder(this.ways);
    const terminalOf = terminalFinder(this.terminals);
    for (const poi of located(withLocalKeywords([...distinctPois(this.pois)]))) {
      if (poi.kind === "Airport") poi.entrance = terminalOf(poi.point) ?? poi.entrance;
      poi.address.street ??= streetAt(poi.entrance ?? poi.point);
      yield poi;
    }
    for (const door of this.doors) door.address.street ??= streetAt(door.entrance ?? door.point);
    yield* located(distinctAddresses(this.doors, numberFirst));
  }
}
