import type { WorldArt } from "../../../../art/types";
import { goldTurn, skyIsland } from "./appIcons";
import { CUBE_SPRITES } from "./cubes";
import { GROUND_SPRITES } from "./ground";
import { MAP } from "./map";
import { MARKERS } from "./markers";
import { ROAD_SPRITES } from "./roads";
import { SCENERY_SPRITES } from "./scenery";
import { SOUNDS } from "./sounds";

const art: WorldArt = {
  map: MAP,
  sprites: { ...MARKERS, ...SCENERY_SPRITES, ...GROUND_SPRITES, ...ROAD_SPRITES, ...CUBE_SPRITES },
  sounds: SOUNDS,
  appIcons: [goldTurn(), skyIsland()],
};

export default art;
