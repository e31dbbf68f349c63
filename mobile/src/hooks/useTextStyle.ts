import { Platform, type TextStyle } from "react-native";
import { coversLetters } from "@/lib/fontCoverage";
import { typeScale, type TypeStyle, type TypeVariant } from "@/theme";
import { FALLBACK_FONT, type FontChoice, type World } from "@/worlds/types";
import coverage from "../../assets/fonts/coverage.json";
import { useInk, useWorld } from "./useWorld";

const FONT_RANGES: Record<string, number[][]> = coverage;

export type Tone = "text" | "textDim" | "accent";

/** Green carries most of a colour's brightness. */
function isLighter(color: string, than: string): boolean {
  return parseInt(color.slice(3, 5), 16) > parseInt(than.slice(3, 5), 16);
}

function shadowStyle({ color, x, y, blur }: NonNullable<World["textShadow"]>): object {
  if (Platform.OS === "web") return { textShadow: `${x}px ${y}px ${blur}px ${color}` };
  return {
    textShadowColor: color,
    textShadowOffset: { width: x, height: y },
    // Android draws no shadow at a radius of zero.
    textShadowRadius: Math.max(blur, 0.1),
  };
}

/** How the world sets this text. A name that its face can't draw goes wholly in the fallback. */
export function useTextStyle(variant: TypeVariant, tone: Tone = "text", text = ""): TextStyle {
  const { fonts, textShadow } = useWorld();
  const ink = useInk();
  const { font: role, size, lineHeight, caps }: TypeStyle = typeScale[variant];
  const font: FontChoice = coversLetters(FONT_RANGES[fonts[role].family] ?? [], text)
    ? fonts[role]
    : { family: FALLBACK_FONT, scale: 0.92 };
  // A glow smears small letters, so only the largest have one.
  const shadowed = isLighter(ink[tone], ink.fill) && (textShadow?.blur === 0 || size > 30);

  return {
    color: ink[tone],
    fontFamily: font.family,
    fontSize: size * (font.scale ?? 1),
    lineHeight,
    includeFontPadding: false,
    fontVariant: role === "numerals" ? ["lining-nums", "tabular-nums"] : ["lining-nums"],
    ...(caps && { textTransform: "uppercase", letterSpacing: 1.2 }),
    ...(textShadow && shadowed && shadowStyle(textShadow)),
  };
}
