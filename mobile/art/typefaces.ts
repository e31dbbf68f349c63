import { createRequire } from "node:module";
import { type Font, openSync } from "fontkit";

const { resolve } = createRequire(import.meta.url);

/** "Baloo2_600SemiBold" is a face of "Baloo 2". */
export function typefaceName(family: string): string {
  return family.split("_")[0].replace(/(?<=[a-z])(?=[A-Z\d])/g, " ");
}

function packageOf(family: string): string {
  return `@expo-google-fonts/${typefaceName(family).toLowerCase().replaceAll(" ", "-")}`;
}

export function fontFile(family: string): string {
  const face = family.slice(family.indexOf("_") + 1);
  return resolve(`${packageOf(family)}/${face}/${family}.ttf`);
}

export function licenceFile(family: string): string {
  return resolve(`${packageOf(family)}/LICENSE_FONT`);
}

export function openFont(family: string): Font {
  return openSync(fontFile(family)) as Font;
}

/** The code points that a face draws, in order. */
export function codePointsOf(family: string): number[] {
  const font = openFont(family);
  return font.characterSet.filter((code) => font.hasGlyphForCodePoint(code)).sort((a, b) => a - b);
}
