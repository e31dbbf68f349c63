import { copyFile, mkdir } from "node:fs/promises";
import { join, resolve } from "node:path";
import { latLngSchema } from "@elseway/shared";
import type { Browser } from "@playwright/test";
import sharp from "sharp";
import { keptRegion } from "../../backend/test/keptRegion";
import { sampleTown } from "../../backend/test/sampleTown";
import { chooseFrom, readArguments } from "../../dev/cli/support/arguments";
import { launchChromium } from "../../mobile/art/tools/chromium";
import { BROWSER, Phone } from "../phone";
import { buildWebApp, startStack, type Stack } from "../stack";
import { SHEETS, type Sheet } from "./sheets";

const USAGE = `Usage: npm run screenshots -- [--only SHEET,...] [--region FILE] [--out FOLDER]
                              [--from LAT,LNG] [--to NAME] [--time HH:MM]`;

const { values } = readArguments(USAGE, {
  options: {
    only: { type: "string" },
    region: { type: "string" },
    from: { type: "string" },
    to: { type: "string", default: "Central Library" },
    /** In UTC. It decides whether the light worlds are dimmed. */
    time: { type: "string", default: "13:20" },
    out: { type: "string", default: "screenshots" },
  },
});

const [lat, lng] = values.from?.split(",").map(Number) ?? [];
const start = values.from ? latLngSchema.parse({ lat, lng }) : undefined;

async function openStack(): Promise<Stack> {
  const url = process.env.ELSEWAY_APP_URL;
  if (url) return { url, close: () => Promise.resolve() };
  const file = values.region && resolve(values.region);
  const region = file
    ? keptRegion("screenshots", (path) => copyFile(file, path), file)
    : sampleTown();
  return startStack(...(await Promise.all([buildWebApp(), region])));
}

async function writeSheet(name: string, pictures: Buffer[]): Promise<void> {
  const { width, height } = await sharp(pictures[0]).metadata();
  const across = width > height ? 3 : Math.min(6, pictures.length);
  const file = join(values.out, `${name}.png`);
  await sharp(pictures, { join: { across, shim: 16, background: "#030208" } }).toFile(file);
  console.log(file);
}

async function capture(browser: Browser, url: string, name: string, sheet: Sheet): Promise<void> {
  const { tour, worldIds, viewport, pixelRatio, subject } = sheet;
  const page = await browser.newPage({
    ...BROWSER,
    viewport,
    deviceScaleFactor: pixelRatio,
    reducedMotion: "reduce",
  });
  page.setDefaultTimeout(120_000);
  await page.clock.setSystemTime(`${new Date().toISOString().slice(0, 10)}T${values.time}Z`);
  const phone = new Phone(page, url, start);
  const pictures: Buffer[] = [];
  for await (const stop of tour(phone, values.to)) {
    for (const worldId of worldIds) {
      await phone.changeSettings({ worldId });
      await phone.settle();
      const style = "[aria-label='Dev controls'] { display: none }";
      pictures.push(await page.getByTestId(subject).screenshot({ style }));
    }
    if (worldIds.length > 1) await writeSheet(`${name}-${stop}`, pictures.splice(0));
  }
  if (pictures.length > 0) await writeSheet(name, pictures);
  await page.close();
}

const names = chooseFrom(Object.keys(SHEETS), values.only, USAGE);

await mkdir(values.out, { recursive: true });
const browser = await launchChromium();
const stack = await openStack();
try {
  for (const name of names) await capture(browser, stack.url, name, SHEETS[name]);
} finally {
  await browser.close();
  await stack.close();
}
