// Written by `npm run art`.
/* eslint-disable @typescript-eslint/no-require-imports */
import type { BundledFile } from "../../src/worlds/assetTypes";

export const APP_ICON_PICTURES: Record<string, BundledFile> = {
  "afterglow-dart": require("./afterglow-dart-small.jpg"),
  "afterglow-sundown": require("./afterglow-sundown-small.jpg"),
  "cobblestack-island": require("./cobblestack-island-small.jpg"),
  "cobblestack-turn": require("./cobblestack-turn-small.jpg"),
  "default": require("./default-small.jpg"),
  "elderchart-rose": require("./elderchart-rose-small.jpg"),
  "elderchart-serpent": require("./elderchart-serpent-small.jpg"),
  "sagebrush-compass": require("./sagebrush-compass-small.jpg"),
  "sagebrush-mesa": require("./sagebrush-mesa-small.jpg"),
  "sprout-trail-cottage": require("./sprout-trail-cottage-small.jpg"),
  "sprout-trail-seedling": require("./sprout-trail-seedling-small.jpg"),
};
