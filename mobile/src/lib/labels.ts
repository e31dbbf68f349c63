import { searchQuerySchema } from "@elseway/shared";
import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";
import type { SavedKind } from "./records";

export const MAX_LABEL_LENGTH = 40;

/** Typed text with its accents composed and its spacing made plain. */
export function tidyText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\u200b]+/g, " ")
    .trim();
}

/** Whether the backend would take this text as a search. */
export function isSearchable(query: string): boolean {
  return searchQuerySchema.shape.q.safeParse(query).success;
}

/** Length is counted as people see it: a flag, or a letter with its marks, is one character. */
export const labelSchema = z
  .string()
  .overwrite(tidyText)
  .min(1, "Give this place a label.")
  .refine(
    (label) => countGraphemes(label) <= MAX_LABEL_LENGTH,
    `Keep the label to ${MAX_LABEL_LENGTH} characters.`,
  );

export function defaultLabel(kind: SavedKind, placeName = ""): string {
  if (kind !== "favourite") return kind === "home" ? "Home" : "Work";
  const letters = [...splitGraphemes(tidyText(placeName))];
  if (letters.length <= MAX_LABEL_LENGTH) return letters.join("") || "Saved place";
  return `${letters
    .slice(0, MAX_LABEL_LENGTH - 1)
    .join("")
    .trimEnd()}…`;
}
