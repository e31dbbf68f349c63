import type { ExpressionSpecification } from "@maplibre/maplibre-gl-style-spec";

export type Expression = ExpressionSpecification;

/** Points: one value, or the values on the home map (zoom 14.5) and in guidance (zoom 17). */
export type Size = number | [home: number, guidance: number];

export const HOME_ZOOM = 14.5;
/** Where scenery changes from small pictures to large ones, and patterns double in size. */
export const CLOSE_ZOOM = 16;
export const GUIDANCE_ZOOM = 17;

type Stop<T> = [zoom: number, value: T];

/** How a size carries on past its two zooms: shares of the home value, then of the guidance one. */
export interface Taper {
  out: Stop<number>[];
  in: Stop<number>;
}

// prettier-ignore
export const TAPERS = {
  major: { out: [[6, 0.1], [10, 0.18], [12, 0.28], [13, 0.44]], in: [20, 3] },
  minor: { out: [[11, 0.08], [12, 0.17], [13, 0.36]], in: [20, 3] },
  route: { out: [[6, 0.8], [12, 1]], in: [20, 1.5] },
} satisfies Record<string, Taper>;

export function pairOf(size: Size): [number, number] {
  return typeof size === "number" ? [size, size] : size;
}

/** A size at every zoom, times a factor that may depend on the feature. */
export function sized(size: Size, taper: Taper = TAPERS.major, factor?: Expression): Expression {
  const [home, guidance] = pairOf(size);
  const stops: Stop<number>[] = [
    ...taper.out.map(([zoom, share]): Stop<number> => [zoom, home * share]),
    [HOME_ZOOM, home],
    [GUIDANCE_ZOOM, guidance],
    [taper.in[0], guidance * taper.in[1]],
  ];
  const outputs = stops.flatMap(([zoom, value]) => {
    const rounded = Math.round(value * 100) / 100;
    return [zoom, factor ? ["*", rounded, factor] : rounded];
  });
  return ["interpolate", ["exponential", 1.4], ["zoom"], ...outputs] as Expression;
}

/** Numbers, colours or offsets that blend between zooms: `byZoom([12, 0], [14, 1])`. */
export function byZoom(...stops: Stop<number | string | Expression>[]): Expression {
  return ["interpolate", ["linear"], ["zoom"], ...stops.flat()] as Expression;
}

/** One value below zoom 16 and another from it on, such as a pattern and its double. */
export function farAndNear<T extends string | number | Expression>(far: T, near: T): Expression {
  return ["step", ["zoom"], far, CLOSE_ZOOM, near] as Expression;
}

/** True for features whose field has one of these values. */
export function is(field: string, ...values: string[] | number[]): Expression {
  return ["match", ["get", field], values, true, false] as Expression;
}

function match(input: Expression, cases: [unknown, unknown][], otherwise: unknown): Expression {
  const parts: unknown[] = ["match", input, ...cases.flat(), otherwise];
  return parts as Expression;
}

/** Looks a field up in a table. */
export function byField<T extends string | number | Expression>(
  field: string,
  table: Record<string, T>,
  otherwise: T,
): Expression {
  return match(["get", field], Object.entries(table), otherwise);
}

/** Shares features out evenly by their `variant`. Repeat a value to make it more common. */
export function byVariant(values: readonly string[] | readonly number[]): Expression {
  return match(["%", ["get", "variant"], values.length], [...values.entries()], values[0]);
}

/** Numbers or colours that blend from one depth band to another, out to sea. */
export function byDepth(...stops: [band: number, value: number | string][]): Expression {
  return ["interpolate", ["linear"], ["get", "band"], ...stops.flat()] as Expression;
}
