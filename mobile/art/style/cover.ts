import { byField, CLOSE_ZOOM, is } from "./expressions";
import { type Layer, type Scope, wash } from "./layers";

/**
 * Land cover in the patterns "sand", "furrows" and `green`, and their "-near" twins. Woods take
 * `wood` if it is given. Each size has its own layer, because a pattern can't safely be chosen by
 * both zoom and feature.
 */
export function patternedCover(green: string, wood?: string): Layer[] {
  const layer = (suffix: string, zooms: Scope): Layer => {
    const others = {
      sand: `sand${suffix}`,
      farm: `furrows${suffix}`,
      ...(wood && { wood: wood + suffix }),
    };
    return wash(
      "cover",
      { "fill-pattern": byField("kind", others, green + suffix) },
      { ...zooms, filter: ["!", is("kind", "urban")] },
    );
  };
  return [layer("", { maxzoom: CLOSE_ZOOM }), layer("-near", { minzoom: CLOSE_ZOOM })];
}
