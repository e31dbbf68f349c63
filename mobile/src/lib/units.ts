import type { Units } from "@elseway/shared";
import type { Settings } from "./records";

export interface DeviceLocale {
  /** A BCP 47 tag, such as "en-GB". */
  tag: string;
  region: string | null;
  /** Null where the platform doesn't say, as in a browser. */
  measurementSystem: "metric" | "us" | "uk" | null;
  uses24HourClock: boolean | null;
}

/** A figure and its unit, kept apart so that a card can set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_FOOT = 0.3048;

const MILE_REGIONS = new Set("US GB LR MM PR GU VI AS MP IM JE GG".split(" "));

export function resolveUnits(setting: Settings["units"], locale: DeviceLocale): Units {
  if (setting !== "auto") return setting;
  if (locale.measurementSystem) return locale.measurementSystem === "metric" ? "km" : "mi";
  return MILE_REGIONS.has(locale.region ?? "") ? "mi" : "km";
}

export function roundTo(value: number, step: number): number {
  return Math.round(value / step) * step;
}

function largeFigure(value: number): string {
  return value < 99.95 ? value.toFixed(1) : String(Math.round(value));
}

export function distanceOf(meters: number, units: Units): Quantity {
  if (units === "km") {
    const near = roundTo(meters, meters < 300 ? 10 : 50);
    return near < 1000
      ? { value: String(near), unit: "m" }
      : { value: largeFigure(meters / 1000), unit: "km" };
  }
  const feet = meters / METERS_PER_FOOT;
  const near = roundTo(feet, feet < 300 ? 10 : 50);
  return near < 1000
    ? { value: String(near), unit: "ft" }
    : { value: largeFigure(meters / METERS_PER_MILE), unit: "mi" };
}

export function wholeMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

export function durationOf(seconds: number): Quantity[] {
  const minutes = wholeMinutes(seconds);
  return [
    { value: String(Math.floor(minutes / 60)), unit: "h" },
    { value: String(minutes % 60), unit: "min" },
  ].filter((part) => part.value !== "0");
}

export function quantityText(...parts: Quantity[]): string {
  return parts.map(({ value, unit }) => `${value} ${unit}`.trim()).join(" ");
}

export function formatDistance(meters: number, units: Units): string {
  return quantityText(distanceOf(meters, units));
}

export function formatDuration(seconds: number): string {
  return quantityText(...durationOf(seconds));
}
