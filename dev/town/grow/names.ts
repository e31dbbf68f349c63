import type { Tags } from "../osmPbf";
import type { Chance } from "./chance";

const WORDS = `
  Abbey Acorn Admiral Albion Alder Almond Amber Anchor Anvil Apple Archer Ash Aspen Barley Barrel
  Bay Beech Bell Birch Bishop Blackbird Bluebell Bracken Bramble Briar Bridle Brook Candle Canvas
  Capstan Cedar Chandler Chapel Cherry Chestnut Clipper Clover Compass Cooper Copper Coral Cormorant
  Cowslip Crown Curlew Cutler Cypress Daisy Damson Dolphin Dove Draper Elder Elm Falcon Fennel Finch
  Fletcher Flint Forge Fountain Foxglove Galleon Gannet Garland Glover Gorse Granary Harbour Harrow
  Hawthorn Hazel Heather Herring Holly Honey Iris Ivy Jasmine Juniper Keel Kestrel Kiln Kingfisher
  Lapwing Larch Laurel Lavender Lilac Linden Linnet Magnolia Magpie Mallow Maple Marigold Mariner
  Mason Meadow Mermaid Mulberry Myrtle Nightingale Nutmeg Oak Olive Osprey Oyster Pear Pebble
  Pelican Pepper Pilgrim Pilot Plover Poplar Poppy Potter Primrose Priory Quince Raven Reed Robin
  Rose Rosemary Rowan Saddler Saffron Sage Samphire Sandpiper Schooner Sextant Shepherd Silver
  Skylark Sorrel Sparrow Spindle Spring Spruce Swallow Sycamore Tamarisk Tanner Teal Thistle Thyme
  Tide Tulip Union Vine Violet Walnut Weaver Wheatsheaf Willow Windmill Wren Yarrow Yew`
  .trim()
  .split(/\s+/);

/** Kinds of business, each with patterns for its name. A star stands for a word. */
const BUSINESSES: [Tags, string[]][] = [
  [{ amenity: "restaurant" }, ["The * Table", "* Kitchen", "* Bistro", "* & * Grill"]],
  [{ amenity: "fast_food" }, ["* Fish Bar", "* Pizza", "* Noodles"]],
  [{ amenity: "cafe" }, ["* Coffee", "Café *", "* Roasters", "The * Tearoom"]],
  [{ amenity: "pub" }, ["The * Arms", "The * & *"]],
  [{ amenity: "bar" }, ["* Taproom", "The * Lounge"]],
  [{ shop: "supermarket" }, ["* Foods"]],
  [{ shop: "convenience" }, ["* Stores", "* Corner Shop"]],
  [{ shop: "greengrocer" }, ["* Fruit & Veg"]],
  [{ shop: "bakery" }, ["* Bakehouse"]],
  [{ amenity: "pharmacy" }, ["* Pharmacy"]],
  [{ amenity: "bank" }, ["* Savings Bank"]],
  [{ shop: "books" }, ["* Books"]],
  [{ shop: "bicycle" }, ["* Cycles"]],
  [{ tourism: "hotel" }, ["The * Hotel"]],
];
const SIGNS = BUSINESSES.flatMap(([tags, patterns]) =>
  patterns.map((pattern) => ({ tags, pattern })),
);

const MOST_TRIES = 1000;

/** Hands out names, each of them once. */
export class Names {
  private readonly taken: Set<string>;

  constructor(
    private readonly chance: Chance,
    taken: string[],
  ) {
    this.taken = new Set(taken);
  }

  endingIn(suffixes: string[]): string {
    return this.fill(suffixes.map((suffix) => `* ${suffix}`));
  }

  business(): Tags {
    const { tags, pattern } = this.chance.pick(SIGNS);
    return { ...tags, name: this.fill([pattern]) };
  }

  private fill(patterns: string[]): string {
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const name = this.chance.pick(patterns).replaceAll("*", () => this.chance.pick(WORDS));
      if (this.taken.has(name)) continue;
      this.taken.add(name);
      return name;
    }
    throw new Error(`No names are left for ${patterns.join(", ")}. Add words or patterns.`);
  }
}
