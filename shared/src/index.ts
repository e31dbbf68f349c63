export * from "./contract/errors";
export * from "./contract/places";
export * from "./contract/routes";
export * from "./contract/tiles";
export * from "./geometry";
export * from "./numbers";
export * from "./tileLayers";
