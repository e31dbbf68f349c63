import type { WorldArt } from "../../../../art/types";
import { brassCompass, mesaTrail } from "./appIcons";
import { MAP } from "./map";
import { MARKERS } from "./markers";
import { PATTERNS } from "./patterns";
import { SCENERY_SPRITES } from "./scenery";
import { SOUNDS } from "./sounds";

const art: WorldArt = {
  map: MAP,
  sprites: { ...MARKERS, ...PATTERNS, ...SCENERY_SPRITES },
  sounds: SOUNDS,
  appIcons: [brassCompass(), mesaTrail()],
};

export default art;
