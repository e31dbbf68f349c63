// Written by `npm run art`.
/* eslint-disable @typescript-eslint/no-require-imports */
import type { WorldAssets } from "../../src/worlds/assetTypes";

export const WORLD_ASSETS: Record<string, WorldAssets> = {
  "afterglow": {
    "style": require("./afterglow/style.json"),
    "spriteSheet": require("./afterglow/sprites.png"),
    "spriteIndex": require("./afterglow/sprites.json"),
    "preview": require("./afterglow/preview.jpg"),
    "sounds": {
      "sample": require("./afterglow/sample.wav"),
      "start": require("./afterglow/start.wav"),
      "turn": require("./afterglow/turn.wav"),
      "reroute": require("./afterglow/reroute.wav"),
      "arrival": require("./afterglow/arrival.wav"),
      "reward": require("./afterglow/reward.wav"),
    },
  },
};
