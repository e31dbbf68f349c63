import { sampleTown } from "../backend/test/sampleTown";
import { buildWebApp, startStack } from "./stack";

const [appFolder, town] = await Promise.all([buildWebApp(), sampleTown()]);
const stack = await startStack(appFolder, town);
process.once("SIGTERM", () => stack.close().then(() => process.exit()));
console.log(`The app is at ${stack.url}`);
