import { quantityText, type DeviceLocale, type Quantity } from "./units";

export interface ClockText {
  /** The time of day, with a trailing "pm" as its unit. */
  timeOf(timeMs: number): Quantity;
  formatTime(timeMs: number): string;
  formatDate(timeMs: number): string;
}

/** Formatters are slow to make, so one set serves a locale. */
export function createClockText({ tag, uses24HourClock }: DeviceLocale): ClockText {
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? "h23" : "h12";
  const time = new Intl.DateTimeFormat(tag, { hour: "numeric", minute: "2-digit", hourCycle });
  const date = new Intl.DateTimeFormat(tag, { day: "numeric", month: "short", year: "numeric" });

  function timeOf(timeMs: number): Quantity {
    const text = time.format(timeMs);
    const parts = /^(\d+[:.]\d+)\s*(\D*)$/.exec(text);
    return parts ? { value: parts[1], unit: parts[2] } : { value: text, unit: "" };
  }

  return {
    timeOf,
    formatTime: (timeMs) => quantityText(timeOf(timeMs)),
    formatDate: (timeMs) => date.format(timeMs),
  };
}
