import { type ArrowStroke, type Point, polar } from "./arrowShapes";
import type { SvgMarkup } from "./types";

/** Small builders for the markup that worlds draw with. */

type Attributes = Record<string, string | number | undefined>;

function short(value: string | number): string | number {
  return typeof value === "number" ? Math.round(value * 100) / 100 : value;
}

export function element(tag: string, attributes: Attributes, ...children: SvgMarkup[]): SvgMarkup {
  const text = Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? "" : ` ${name}="${short(value)}"`))
    .join("");
  return children.length > 0 ? `<${tag}${text}>${children.join("")}</${tag}>` : `<${tag}${text}/>`;
}

export function group(attributes: Attributes, ...children: SvgMarkup[]): SvgMarkup {
  return element("g", attributes, ...children);
}

export function moved([x, y]: Point, scale: number, ...parts: SvgMarkup[]): SvgMarkup {
  return group({ transform: `translate(${x} ${y}) scale(${scale})` }, ...parts);
}

export function placed(x: number, y: number, ...parts: SvgMarkup[]): SvgMarkup {
  return moved([x, y], 1, ...parts);
}

export function filled(d: string, fill: string, more: Attributes = {}): SvgMarkup {
  return element("path", { d, fill, ...more });
}

export function stroked(d: string, color: string, width: number, more: Attributes = {}): SvgMarkup {
  return element("path", {
    d,
    fill: "none",
    stroke: color,
    "stroke-width": width,
    "stroke-linecap": "round",
    "stroke-linejoin": "round",
    ...more,
  });
}

/** A top-to-bottom gradient through evenly spaced colours. Use it as `url(#id)`. */
export function verticalGradient(id: string, ...colors: string[]): SvgMarkup {
  const stops = colors.map((color, index) =>
    element("stop", { offset: index / (colors.length - 1), "stop-color": color }),
  );
  return element(
    "defs",
    {},
    element("linearGradient", { id, x1: 0, y1: 0, x2: 0, y2: 1 }, ...stops),
  );
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: Math.max(0, Math.floor(count)) }, (_, index) => draw(index)).join("");
}

export function linePath(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${short(x)} ${short(y)}`).join("L")}`;
}

export function polygonPath(points: readonly Point[]): string {
  return `${linePath(points)}Z`;
}

export function circlePath(x: number, y: number, radius: number): string {
  const [r, across] = [short(radius), short(2 * radius)];
  return `M${short(x - radius)} ${short(y)}a${r} ${r} 0 1 0 ${across} 0a${r} ${r} 0 1 0 -${across} 0Z`;
}

export function boxPath(x: number, y: number, width: number, height: number, radius = 0): string {
  const r = Math.max(0, Math.min(radius, width / 2, height / 2));
  const [w, h] = [width - 2 * r, height - 2 * r];
  const corner = (dx: number, dy: number): string =>
    r > 0 ? `a${short(r)} ${short(r)} 0 0 1 ${short(dx * r)} ${short(dy * r)}` : "";
  return (
    `M${short(x + r)} ${short(y)}h${short(w)}${corner(1, 1)}v${short(h)}${corner(-1, 1)}` +
    `h${short(-w)}${corner(-1, -1)}v${short(-h)}${corner(1, -1)}Z`
  );
}

/** A box with a round bite out of each corner. An inset keeps parallel to the bites. */
export function ticketPath(width: number, height: number, notch: number, inset = 0): string {
  const radius = notch + inset;
  const reach = Math.round(Math.sqrt(radius ** 2 - inset ** 2) * 10) / 10;
  const [right, bottom] = [width - inset, height - inset];
  const bite = `A${radius} ${radius} 0 0 0 `;
  return (
    `M${reach} ${inset}H${width - reach}${bite}${right} ${reach}` +
    `V${height - reach}${bite}${width - reach} ${bottom}` +
    `H${reach}${bite}${inset} ${height - reach}V${reach}${bite}${reach} ${inset}Z`
  );
}

/** Lines that spread evenly from a centre, starting straight up. */
export function spokesPath(centre: Point, inner: number, outer: number, count: number): string {
  return repeat(count, (spoke) =>
    linePath([inner, outer].map((radius) => polar(centre, radius, (spoke * 360) / count))),
  );
}

export function starPath(centre: Point, outer: number, inner = outer * 0.42, tips = 5): string {
  return polygonPath(
    Array.from({ length: tips * 2 }, (_, index) =>
      polar(centre, index % 2 ? inner : outer, (index * 180) / tips),
    ),
  );
}

/** How far out part of a cog's tooth lies, and how many degrees it spreads to each side. */
type ToothEdge = [radius: number, degrees: number];

export function cogPath(centre: Point, teeth: number, root: ToothEdge, tip: ToothEdge): string {
  const corners = Array.from({ length: teeth }, (_, tooth) =>
    [root, tip, tip, root].map(([radius, degrees], corner) =>
      polar(centre, radius, (tooth * 360) / teeth + (corner < 2 ? -degrees : degrees)),
    ),
  );
  return polygonPath(corners.flat());
}

/** Places markup drawn pointing up, with its base at 0,0, as the head of a stroke. */
export function atHead(
  { shaft, headDegrees }: ArrowStroke,
  scale: number,
  head: SvgMarkup,
): SvgMarkup {
  const [x, y] = shaft[shaft.length - 1];
  return group({ transform: `translate(${x} ${y}) rotate(${headDegrees}) scale(${scale})` }, head);
}

/** A repeatable value from 0 to 1 for any whole numbers, for grain, tears and scatter. */
export function noise(a: number, b = 0): number {
  let hash = Math.imul(a + 0x9e37, 0x85ebca6b) ^ Math.imul(b + 0x7f4a, 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 15), 0x27d4eb2f);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

/** Prefixes ids, so that several pieces of markup can share a page. */
export function scopeIds(markup: SvgMarkup, scope: string): SvgMarkup {
  return markup.replace(/( id="|url\(#|href="#)/g, `$1${scope}-`);
}

/** A whole document that shows the box from 0,0 to width,height with a margin round it. */
export function svgDocument(markup: SvgMarkup, width: number, height: number, margin = 0): string {
  const size = { width: width + 2 * margin, height: height + 2 * margin };
  const viewBox = `${-margin} ${-margin} ${size.width} ${size.height}`;
  return element("svg", { xmlns: "http://www.w3.org/2000/svg", viewBox, ...size }, markup);
}
