import type { Category, TravelMode } from "@elseway/shared";
import type { Trip } from "@/lib/records";
import type { IconName } from "@/worlds/types";

export const MAP_CREDIT = "© OpenStreetMap contributors";
export const MAP_CREDIT_URL = "https://www.openstreetmap.org/copyright";

export const SAFETY_NOTICE =
  "Always obey traffic laws and road signs, even where Elseway says otherwise. " +
  "Keep your eyes on the road, and don't handle your phone while you drive.";

export const CATEGORIES: Record<Category, { label: string; icon: IconName }> = {
  food: { label: "Food", icon: "food" },
  coffee: { label: "Coffee", icon: "coffee" },
  bar: { label: "Bars", icon: "bar" },
  grocery: { label: "Groceries", icon: "grocery" },
  other: { label: "Place", icon: "place" },
};

export const MODE_LABELS: Record<TravelMode, string> = {
  drive: "Drive",
  cycle: "Cycle",
  walk: "Walk",
};

export const TRIP_STATE_LABELS: Record<Trip["state"], string> = {
  planned: "Planned",
  active: "Under way",
  arrived: "Arrived",
  ended: "Trip ended",
  abandoned: "Ended early",
};

export const PLAN_WORDS = {
  monthly: { name: "Monthly", period: "month" },
  yearly: { name: "Yearly", period: "year" },
} as const;
