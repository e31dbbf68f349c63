// A worker thread does not inherit the TypeScript loader from `node --import tsx` on Node 20.
import { tsImport } from "tsx/esm/api";

const { finishTile } = await tsImport("./finishTile.ts", import.meta.url);

export default finishTile;
