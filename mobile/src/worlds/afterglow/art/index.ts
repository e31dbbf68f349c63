import type { WorldArt } from "../../../../art/types";
import { nightDart, sundownDrive } from "./appIcons";
import { MAP } from "./map";
import { MARKERS } from "./markers";
import { PATTERNS } from "./patterns";
import { SCENERY } from "./scenery";
import { SOUNDS } from "./sounds";

const art: WorldArt = {
  map: MAP,
  sprites: { ...MARKERS, ...PATTERNS, ...SCENERY },
  sounds: SOUNDS,
  appIcons: [nightDart(), sundownDrive()],
};

export default art;
