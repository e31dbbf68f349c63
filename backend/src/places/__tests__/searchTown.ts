import { OsmBuilder } from "../../../../dev/town/osmBuilder";
import { gridAt, square } from "../../../test/fixtureMap";

export const at = gridAt({ lat: 51.59, lng: -3 });
export const TERMINAL = at(7000, 7100);
export const HOSPITAL_DOOR = square(at(900, 900), 300)[2];

/** A town with one case of everything that search must get right. */
export function searchTown() {
  const osm = new OsmBuilder();
  const street = (name, north, from = 0, to = 800) =>
    osm.way([at(from, north), at(to, north)], { highway: "residential", name });
  const place = (name, east, north, tags) => osm.node(at(east, north), { name, ...tags });
  const address = (number, street = "High Street") => ({
    "addr:housenumber": number,
    "addr:street": street,
    "addr:postcode": "NP20 1FW",
  });

  place("Newport", 300, 300, { place: "town", "name:cy": "Casnewydd" });
  place("Farleigh", 18_000, 100, { place: "village" });
  for (let i = 0; i < 40; i++) street("High Street", 0, i * 20, (i + 1) * 20);
  street("High Street", 0, 17_800, 18_200);
  street("Saint Mark's Place", 200);
  street("Main Street", 400);
  street("St Mary Road", 500);
  street("Newport Road", 600);
  street("Hauptstraße", 700);
  osm.way([at(0, 0), at(0, 200), at(0, 400)], { highway: "primary", ref: "A48" });

  osm.area(square(at(120, 15), 10), { building: "yes", ...address("12") });
  place("Petals", 121, 16, { shop: "florist", ...address("12") });
  osm.node(at(130, 15), address("12A"));
  osm.node(at(700, 15), address("120"));
  osm.node(at(200, 15), address("20-24"));
  osm.node(at(120, 415), address("12", "Main Street"));
  osm.node(at(300, 410), { "addr:housenumber": "7" });
  osm.node(at(18_000, 15), { ...address("12"), "addr:postcode": "NP26 3AA" });

  place("Central Library", 500, 215, { amenity: "library" });
  place("Central Library", 490, 205, { highway: "bus_stop" });
  place("Central Laundry", 20, 20, { shop: "laundry" });
  place("São Bento", 600, 20, { railway: "station" });
  place("Ħamrun Club", 610, 20, { amenity: "bar" });
  place("Münster", 620, 20, { amenity: "place_of_worship", religion: "christian" });
  place("McDonald's", 630, 20, { amenity: "fast_food", cuisine: "burger" });
  place("Кремль", 640, 20, { historic: "castle", "name:en": "The Citadel" });
  place("東京タワー", 650, 20, { tourism: "attraction", "name:en": "Tokyo Tower" });
  place("H&M", 660, 20, { shop: "clothes" });
  place("Back\\slash\t100%", 670, 20, { shop: "books" });
  place("The Red Lion", 200, 20, { amenity: "pub" });
  place("The Red Lion", 18_000, 20, { amenity: "pub", wikidata: "Q1" });
  place("Bean There", 100, -20, { amenity: "cafe" });
  place("Drive Brew", 400, -20, { amenity: "fast_food", cuisine: "donut;coffee_shop" });
  place("Last Drop", 0, -4900, { amenity: "cafe" });
  place("Too Far", 0, -5100, { amenity: "cafe" });
  street("Long Lane", -5000);
  place("Boots", 150, -20, { amenity: "pharmacy" });
  place("Village Dispensary", 18_050, 20, { amenity: "pharmacy" });
  place("Shell", 250, -20, { amenity: "fuel", shop: "convenience" });
  place("Crusts", 350, -20, { shop: "bakery" });
  osm.node(at(50, -20), { amenity: "parking" });
  osm.node(at(10, -90), { amenity: "parking", access: "private" });
  osm.area(square(at(400, -300), 200), { leisure: "park", name: "Belle Vue" });

  place("Tesco Express", 300, 100, { shop: "supermarket" });
  osm.area(square(at(310, 100), 60), { building: "yes", name: "Tesco Express" });
  osm.area(square(at(900, 900), 300), { amenity: "hospital", name: "Royal Infirmary" });
  osm.node(square(at(900, 900), 300)[0], { entrance: "service" });
  osm.node(HOSPITAL_DOOR, { entrance: "main" });

  place("Newport Waterloo", 2000, 800, { railway: "station" });
  place("Waterloo Station", 1990, 800, { amenity: "toilets" });
  place("King's Cross", 2500, 800, { railway: "station", network: "Gwent Underground;GART" });
  place("7-Eleven", 6000, 900, { shop: "convenience" });
  place("The Codfather", 6100, 900, { amenity: "fast_food", cuisine: "fish_and_chips" });
  place("Fish and Chips", 17_000, 20, { amenity: "fast_food" });
  place("Lidl", 6200, 900, { shop: "supermarket" });
  place("Lidl", 15_000, 100, { shop: "supermarket" });
  street("Avenida dos Aliados", 800);
  for (let i = 0; i < 8; i++)
    place(`Farmácia ${"ABCDEFGH"[i]}`, 3000 + i * 300, 0, { amenity: "pharmacy" });
  place("Farmácia", 14_000, 900, { amenity: "pharmacy" });

  place("Mission District", 5000, 900, { place: "neighbourhood" });
  for (let i = 0; i < 8; i++)
    place(`Missionary Hall ${i}`, 3000 + i * 300, 300, { amenity: "place_of_worship" });
  for (let i = 0; i < 60; i++) {
    osm.node(at(5000 + i * 100, 15), {
      "addr:postcode": `N1 ${i % 10}A${"ABCDEF"[Math.floor(i / 10)]}`,
    });
  }

  street("Airport Way", 9000, 6000, 9000);
  place("Town Heliport", 1500, 1500, { aeroway: "aerodrome" });
  const airfield = square(at(7800, 7800), 2000);
  osm.area(airfield, { aeroway: "aerodrome", iata: "SVN", name: "Severnside" });
  osm.node(airfield[2], { barrier: "gate" });
  osm.area(square(TERMINAL, 100), { aeroway: "terminal", building: "yes" });
  osm.area(square(at(8500, 7100), 30), { aeroway: "terminal", building: "yes" });

  // Enough of one word that a search for it cannot weigh every match.
  for (let i = 0; i < 1000; i++) {
    place(`Kiosk Number ${1000 + i}`, 12_000 + i * 5, -2000, { shop: "newsagent" });
  }
  return osm;
}
