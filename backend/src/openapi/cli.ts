import { writeFile } from "node:fs/promises";
import { openApiDocument } from "./document";

const text = `${JSON.stringify(openApiDocument(), null, 2)}\n`;
await writeFile(new URL("../../openapi.json", import.meta.url), text);
