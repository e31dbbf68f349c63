import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";
import sharp from "sharp";
import { runCommand } from "../command";
import { loadArt } from "../sources";
import { photograph } from "./mapCamera";
import { parseView } from "./view";

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { world: { type: "string" }, api: { type: "string" }, out: { type: "string" } },
  });
  if (!values.world || positionals.length === 0) {
    throw new Error("Usage: npm run art:map -- --world ID [--api ADDRESS] [--out FILE] VIEW...");
  }
  const views = positionals.map((text) => parseView(text, values.api));
  const pictures = await photograph(values.world, await loadArt(values.world), views);
  const out = values.out ?? path.join(tmpdir(), `${values.world}-map.png`);
  const join = { across: pictures.length, shim: 12 };
  await (pictures.length > 1 ? sharp(pictures, { join }) : sharp(pictures[0])).toFile(out);
  console.log(out);
});
