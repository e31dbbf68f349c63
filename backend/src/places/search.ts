import { metersBetween, type FoundPlace, type LatLng } from "@elseway/shared";
import type { Database } from "../db/client";
import { project, unitsApart } from "../db/mercator";
import type { Region } from "../region/region";
import { findCandidates, type Found } from "./candidates";
import { cellWidth, planFor } from "./plan";
import { matchOf, standingOf, WEIGHT, type Candidate, type Match, type Viewpoint } from "./ranking";
import {
  looseReadings,
  partialReadings,
  plainReadings,
  queryWords,
  type Reading,
} from "./readings";
import { CELL_ZOOM } from "./terms";
import { loadVocabulary } from "./vocabulary";

export type PlaceSearch = (text: string, position?: LatLng) => Promise<FoundPlace[]>;

interface Scored extends Match {
  candidate: Candidate;
}

const MAX_RESULTS = 10;
const MAX_PLANS = 12;
/** With fewer results than this, and no whole name among them, the text may have a slip in it. */
const FEW_RESULTS = 5;
/** A common word is sought in ever larger cells, and at last everywhere. */
const CELL_ZOOMS = [CELL_ZOOM, CELL_ZOOM - 2, CELL_ZOOM - 5, undefined];

function bestOf(scored: Scored[]): Candidate[] {
  const byId = new Map<string, Candidate>();
  scored.sort((a, b) => b.score - a.score || (a.candidate.id < b.candidate.id ? -1 : 1));
  for (const { candidate } of scored) byId.set(candidate.id, candidate);
  return [...byId.values()].slice(0, MAX_RESULTS);
}

/** Loads the region's vocabulary, and returns its search. Results come best first. */
export async function createPlaceSearch(db: Database, region: Region): Promise<PlaceSearch> {
  const vocabulary = await loadVocabulary(db, region.id);

  async function answer(readings: Reading[], from: Viewpoint): Promise<Scored[]> {
    const here = project(from.position);
    const found: Found[] = [];
    let plans = readings.flatMap((one) => planFor(one, vocabulary) ?? []).slice(0, MAX_PLANS);
    for (const zoom of CELL_ZOOMS) {
      if (plans.length === 0) break;
      const batch = await findCandidates(db, region.id, plans, from, zoom);
      found.push(...batch);
      const reach = cellWidth(zoom ?? 0);
      const close = batch.filter(({ candidate }) => unitsApart(project(candidate), here) < reach);
      plans = close.length < FEW_RESULTS ? plans.filter((plan) => plan.isCommon) : [];
    }
    return found.map(({ candidate, plan }) => {
      const { score, isWhole } = matchOf(candidate, plan.reading);
      return { candidate, isWhole, score: score + standingOf(candidate, from) };
    });
  }

  return async (text, position) => {
    const words = queryWords(text);
    if (words.length === 0) return [];
    const from: Viewpoint = position
      ? { position, distanceWeight: WEIGHT.distance }
      : { position: region.center, distanceWeight: WEIGHT.distanceFromCenter };

    const scored = await answer(plainReadings(words, vocabulary), from);
    if (scored.length < FEW_RESULTS && !scored.some(({ isWhole }) => isWhole)) {
      scored.push(...(await answer(looseReadings(words, vocabulary), from)));
    }
    if (scored.length === 0) {
      scored.push(...(await answer(partialReadings(text, vocabulary), from)));
    }
    return bestOf(scored).map(({ type, rank, searchNames, terms, ...place }) => ({
      ...place,
      distanceMeters: position ? Math.round(metersBetween(position, place)) : null,
    }));
  };
}
