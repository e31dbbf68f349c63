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
  "cobblestack": {
    "style": require("./cobblestack/style.json"),
    "spriteSheet": require("./cobblestack/sprites.png"),
    "spriteIndex": require("./cobblestack/sprites.json"),
    "preview": require("./cobblestack/preview.jpg"),
    "sounds": {
      "sample": require("./cobblestack/sample.wav"),
      "start": require("./cobblestack/start.wav"),
      "turn": require("./cobblestack/turn.wav"),
      "reroute": require("./cobblestack/reroute.wav"),
      "arrival": require("./cobblestack/arrival.wav"),
      "reward": require("./cobblestack/reward.wav"),
    },
  },
  "elderchart": {
    "style": require("./elderchart/style.json"),
    "spriteSheet": require("./elderchart/sprites.png"),
    "spriteIndex": require("./elderchart/sprites.json"),
    "preview": require("./elderchart/preview.jpg"),
    "sounds": {
      "sample": require("./elderchart/sample.wav"),
      "start": require("./elderchart/start.wav"),
      "turn": require("./elderchart/turn.wav"),
      "reroute": require("./elderchart/reroute.wav"),
      "arrival": require("./elderchart/arrival.wav"),
      "reward": require("./elderchart/reward.wav"),
    },
  },
  "sagebrush": {
    "style": require("./sagebrush/style.json"),
    "spriteSheet": require("./sagebrush/sprites.png"),
    "spriteIndex": require("./sagebrush/sprites.json"),
    "preview": require("./sagebrush/preview.jpg"),
    "sounds": {
      "sample": require("./sagebrush/sample.wav"),
      "start": require("./sagebrush/start.wav"),
      "turn": require("./sagebrush/turn.wav"),
      "reroute": require("./sagebrush/reroute.wav"),
      "arrival": require("./sagebrush/arrival.wav"),
      "reward": require("./sagebrush/reward.wav"),
    },
  },
  "sprout-trail": {
    "style": require("./sprout-trail/style.json"),
    "spriteSheet": require("./sprout-trail/sprites.png"),
    "spriteIndex": require("./sprout-trail/sprites.json"),
    "preview": require("./sprout-trail/preview.jpg"),
    "sounds": {
      "sample": require("./sprout-trail/sample.wav"),
      "start": require("./sprout-trail/start.wav"),
      "turn": require("./sprout-trail/turn.wav"),
      "reroute": require("./sprout-trail/reroute.wav"),
      "arrival": require("./sprout-trail/arrival.wav"),
      "reward": require("./sprout-trail/reward.wav"),
    },
  },
};
