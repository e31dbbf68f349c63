import type { Category } from "@elseway/shared";

/**
 * A tag with its values, then what to call such a place, its rank (lower is more important) and the
 * other things that people type for it. The first row that fits a place decides what it is.
 */
export type KindRow = [tag: string, kind: string, rank: number, alsoCalled?: string];

export const KINDS_BY_CATEGORY: Record<Category, KindRow[]> = {
  coffee: [
    ["amenity=cafe", "Café", 60],
    ["shop=coffee", "Coffee shop", 62],
  ],
  bar: [
    ["amenity=pub", "Pub", 58, "beer"],
    ["amenity=bar", "Bar", 60, "cocktails, pub"],
    ["amenity=biergarten", "Beer garden", 60, "beer, pub"],
    ["amenity=nightclub", "Nightclub", 60, "club"],
  ],
  food: [
    ["amenity=restaurant", "Restaurant", 60, "dinner, lunch"],
    ["amenity=fast_food", "Fast food", 62, "takeaway, takeout, restaurant, lunch"],
    ["amenity=food_court", "Food court", 58, "restaurant, lunch"],
    ["amenity=ice_cream", "Ice cream", 64, "gelato"],
    ["shop=bakery|pastry", "Bakery", 62, "bread, cake"],
    ["shop=deli", "Deli", 64, "delicatessen, sandwich"],
  ],
  grocery: [
    ["shop=supermarket", "Supermarket", 50],
    ["shop=convenience|general", "Convenience store", 62, "corner shop"],
    ["shop=grocery|food|frozen_food|health_food", "Grocery", 62],
    ["shop=greengrocer|farm", "Greengrocer", 64, "fruit, vegetables"],
    ["shop=butcher", "Butcher", 64],
    ["shop=seafood", "Fishmonger", 64],
  ],
  other: [
    ["aeroway=aerodrome", "Airport", 20],
    ["aeroway=airstrip|heliport", "Airfield", 66, "airport"],
    ["aeroway=terminal", "Airport terminal", 40, "airport"],
    ["station=subway", "Metro station", 35, "station"],
    ["railway=station|halt", "Station", 32, "train, train station, railway station"],
    ["amenity=bus_station", "Bus station", 42, "coach station"],
    ["amenity=ferry_terminal", "Ferry terminal", 42, "ferry"],
    ["amenity=hospital", "Hospital", 35, "emergency room"],
    ["amenity=university", "University", 42],
    ["leisure=stadium", "Stadium", 35, "arena"],
    ["shop=mall", "Shopping centre", 38, "mall, shopping center, shopping"],
    ["shop=department_store", "Department store", 50],
    ["tourism=zoo", "Zoo", 35],
    ["tourism=theme_park", "Theme park", 35],
    ["tourism=museum", "Museum", 42],
    ["historic=castle|fort", "Castle", 42],
    ["building=cathedral", "Cathedral", 40, "church"],
    ["amenity=townhall", "Town hall", 45, "city hall"],
    ["amenity=library", "Library", 48],
    ["amenity=theatre", "Theatre", 48, "theater"],
    ["amenity=cinema", "Cinema", 48, "movies, movie theater"],
    ["amenity=marketplace", "Market", 48],
    ["amenity=college", "College", 50],
    ["leisure=park", "Park", 52],
    ["natural=beach", "Beach", 48],
    ["amenity=school", "School", 56],
    ["tourism=hotel|motel", "Hotel", 55, "motel, lodging"],
    ["tourism=guest_house", "Guest house", 64, "hotel, lodging"],
    ["amenity=fuel", "Fuel", 55, "petrol, gas, diesel, petrol station, gas station"],
    ["amenity=charging_station", "Charging station", 72, "charger, ev charger, ev charging"],
    ["amenity=pharmacy", "Pharmacy", 58, "chemist, drugstore"],
    ["shop=chemist", "Chemist", 62, "pharmacy, drugstore"],
    ["amenity=doctors|clinic", "Clinic", 62, "doctor, gp, surgery"],
    ["amenity=veterinary", "Vet", 66, "veterinary, veterinarian"],
    ["amenity=police", "Police", 56, "police station"],
    ["amenity=post_office", "Post office", 58],
    ["amenity=bank", "Bank", 62],
    ["amenity=atm", "Cash machine", 80, "atm, cash, cashpoint"],
    ["amenity=parking", "Parking", 76, "car park, parking lot, parking garage"],
    ["amenity=toilets", "Toilets", 80, "toilet, public toilet, restroom, wc, bathroom"],
    ["amenity=bicycle_rental", "Bike hire", 82, "bike rental, bike share"],
    ["amenity=place_of_worship", "Place of worship", 58],
    ["leisure=fitness_centre", "Gym", 64, "fitness"],
    ["leisure=sports_centre", "Sports centre", 58, "gym, leisure centre"],
    ["leisure=playground", "Playground", 78],
    ["shop=alcohol|wine|beverages", "Drinks shop", 66, "liquor store, off licence, wine"],
    ["shop=bicycle", "Bike shop", 66, "bike, bicycle"],
    ["shop=books", "Bookshop", 66, "books, bookstore"],
    ["shop=clothes", "Clothes shop", 68, "clothes, clothing"],
    ["shop=doityourself|hardware", "Hardware shop", 66, "diy, hardware, hardware store"],
    ["shop=hairdresser", "Hairdresser", 68, "barber, haircut, hair salon"],
    ["shop=car", "Car dealer", 68],
    ["shop=car_repair", "Car repair", 68, "garage, mechanic"],
    ["tourism=attraction", "Attraction", 48, "sights"],
    ["tourism=information", "Information", 86],
    ["tourism=artwork", "Artwork", 78],
    ["historic=memorial", "Memorial", 78],
    ["place=square", "Square", 52],
    ["highway=services|rest_area", "Services", 50, "rest area"],
    ["highway=motorway_junction", "Junction", 84],
    ["railway=tram_stop", "Tram stop", 84, "tram"],
    ["highway=bus_stop", "Bus stop", 96, "bus"],
  ],
};

export const CATEGORY_KEYWORDS: Record<Category, string[]> = {
  coffee: ["coffee", "coffee shop", "cafe", "espresso"],
  bar: ["bar", "drinks"],
  food: ["food", "eat"],
  grocery: ["grocery", "grocery store"],
  other: [],
};

export const METRO_KEYWORDS = ["metro", "subway", "tube", "underground"];

/** Any other value of these keys names its own kind: `shop=florist` is a "Florist". */
export const RANK_BY_KEY = {
  amenity: 68,
  shop: 68,
  tourism: 64,
  leisure: 66,
  historic: 66,
  healthcare: 68,
  office: 72,
  craft: 72,
  club: 72,
  natural: 66,
  man_made: 74,
  landuse: 78,
  building: 80,
};

/** Named on the map, but nowhere to go. */
export const NOT_DESTINATIONS = new Set(
  (
    "no vacant bench waste_basket post_box telephone vending_machine parking_space parking_entrance " +
    "bicycle_parking shelter tree tree_row coastline pipeline surveillance survey_point street_cabinet"
  ).split(" "),
);

/** Looked for by what they are, so listed even without a name. */
export const USEFUL_UNNAMED = new Set([
  "Fuel",
  "Charging station",
  "Pharmacy",
  "Post office",
  "Cash machine",
  "Parking",
  "Toilets",
  "Playground",
]);

/** Often named after the place that they serve, which is what someone who types that name wants. */
export const SERVING_KINDS = new Set([
  "Parking",
  "Cash machine",
  "Toilets",
  "Bike hire",
  "Information",
  "Playground",
  "Junction",
]);

export const HOUSES_OF_WORSHIP = new Map<string | undefined, string>([
  ["christian", "Church"],
  ["muslim", "Mosque"],
  ["jewish", "Synagogue"],
  ["buddhist", "Temple"],
  ["hindu", "Temple"],
  ["sikh", "Gurdwara"],
]);
