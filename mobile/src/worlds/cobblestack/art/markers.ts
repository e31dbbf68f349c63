import type { Category } from "@elseway/shared";
import { pinSprites } from "../../../../art/figures";
import { resized } from "../../../../art/patterns";
import type { RequiredSprite, Sprite } from "../../../../art/types";
import { filled, group } from "../../svg";
import type { SvgMarkup } from "../../types";
import { PAINTS, PICTURES } from "../icons";
import { BRONZE, COAL, GOLD, PLANK, SLATE, TIMBER, WHITE } from "../palette";
import { type Bitmap, bitmap, block, notched, painted } from "../pixels";

const DART = bitmap(`
  ....................
  ........kkkk........
  .......kkwwkk.......
  .......kwwwwk.......
  ......kkwrRwkk......
  ......kwwrRwwk......
  .....kkwrrRRwkk.....
  .....kwwrrRRwwk.....
  ....kkwrrrRRRwkk....
  ....kwwrrrRRRwwk....
  ...kkwrrrrRRRRwkk...
  ...kwwrrrrRRRRwwk...
  ..kkwrrrrrRRRRRwkk..
  ..kwwrrrrwwRRRRwwk..
  ..kwrrrwwwwwwRRRwk..
  ..kwrwwwkkkkwwwRwk..
  ..kwwwkkk..kkkwwwk..
  ..kkkkk......kkkkk..
  ....................
  ....................
`);

/** The pole is in the middle, so that it stands on the spot. */
const BANNER = bitmap(`
  ...........kkkk...........
  ...........kcyk...........
  ...........kyYkkkkkkkkkkkk
  ...........kbBwwrrwwrrwwrk
  ...........kbBwwrrwwrrwwrk
  ...........kbBrrwwrrwwrrkk
  ...........kbBrrwwrrwwrkk.
  ...........kbBwwrrwwrrwkk.
  ...........kbBwwrrwwrrwwkk
  ...........kbBrrwwrrwwrrwk
  ...........kbBRRssRRssRRsk
  ...........kbBkkkkkkkkkkkk
  ...........kbBk...........
  ...........kbBk...........
  ...........kbBk...........
  .........kkkbBkkk.........
  .........kcccccyk.........
  .......kkkyyyyyYkkk.......
  .......kcccccccccyk.......
  .......kyyyyyyyyyYk.......
  .......kkkkkkkkkkkk.......
`);

const CHEVRON = bitmap(`
  ###...
  .###..
  ..###.
  ...###
  ..###.
  .###..
  ###...
`);

function sprite(rows: Bitmap, scale: number, colors = PAINTS): Sprite {
  const markup = painted(rows, colors);
  return resized({ width: rows[0].length, height: rows.length, markup }, scale);
}

/** A slate in a white frame, on a stepped point. */
function pin(category: Category): Sprite {
  const picture = PICTURES[category === "other" ? "place" : category];
  const markup = [
    filled(notched(0, 0, 30, 30, 1.5) + block(9.5, 29, 11, 3.5) + block(12, 32, 6, 3), COAL),
    filled(block(1.5, 1.5, 27) + block(11, 28, 8, 3) + block(13.5, 30, 3, 3.5), WHITE),
    filled(block(3.5, 3.5, 23), SLATE),
    group({ transform: "translate(6 6) scale(1.5)" }, painted(picture, PAINTS)),
  ];
  return { width: 30, height: 35, markup: markup.join("") };
}

function rimmed(rim: string, face: string): SvgMarkup {
  return (
    filled(notched(0, 0, 32, 24, 1.5), COAL) +
    filled(block(1.5, 1.5, 29, 21), rim) +
    filled(block(3, 3, 26, 18), face)
  );
}

function tinted(color: string): SvgMarkup {
  return filled(notched(0, 1, 32, 22, 2), color, { "fill-opacity": 0.9 });
}

function plate(markup: SvgMarkup): Sprite {
  return { width: 32, height: 24, markup, stretch: { x: 8, y: 5 } };
}

export const MARKERS: Record<RequiredSprite, Sprite> & Record<string, Sprite> = {
  puck: sprite(DART, 3.5),
  destination: sprite(BANNER, 3),
  "route-mark": sprite(CHEVRON, 2.5, { "#": BRONZE }),
  plate: plate(rimmed(GOLD, COAL)),
  signboard: plate(rimmed(PLANK, TIMBER)),
  "water-plate": plate(tinted("#14264F")),
  "park-plate": plate(tinted("#17381B")),
  ...pinSprites(pin),
};
