import { latLngSchema, nearbyCategorySchema, travelModeSchema } from "@elseway/shared";
import { z } from "zod";

const numbers = z.string().transform((text) => text.split(",").map(Number));
const position = numbers.transform(([lat, lng]) => ({ lat, lng })).pipe(latLngSchema);
const flag = z.literal("").transform(() => true);
const side = z.int().min(16).max(2048);

const viewSchema = z.strictObject({
  api: z.url().optional(),
  at: position.optional(),
  zoom: z.coerce.number().min(0).max(20).optional(),
  pitch: z.coerce.number().min(0).max(60).optional(),
  bearing: z.coerce.number().optional(),
  from: position.optional(),
  to: position.optional(),
  mode: travelModeSchema.default("drive"),
  along: z.coerce.number().nonnegative().optional(),
  pins: nearbyCategorySchema.optional(),
  night: flag.optional(),
  grey: flag.optional(),
  size: numbers.pipe(z.tuple([side, side])).default([390, 844]),
  scale: z.coerce.number().min(1).max(3).default(2),
});

export type View = z.infer<typeof viewSchema>;

/** Reads a view written like a query string: "at=49.29,-123.14&zoom=15&night". */
export function parseView(text: string, api?: string): View {
  const view = viewSchema.safeParse({ api, ...Object.fromEntries(new URLSearchParams(text)) });
  if (!view.success) throw new Error(`In the view "${text}":\n${z.prettifyError(view.error)}`);
  return view.data;
}
