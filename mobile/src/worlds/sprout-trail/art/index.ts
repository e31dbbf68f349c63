import type { WorldArt } from "../../../../art/types";
import { hilltopHome, seedling } from "./appIcons";
import { MAP } from "./map";
import { MARKERS } from "./markers";
import { PATTERNS } from "./patterns";
import { SCENERY_SPRITES } from "./scenery";
import { SOUNDS } from "./sounds";

const art: WorldArt = {
  map: MAP,
  sprites: { ...MARKERS, ...PATTERNS, ...SCENERY_SPRITES },
  sounds: SOUNDS,
  appIcons: [seedling(), hilltopHome()],
};

export default art;
