import { metersBetween, type FoundPlace, type LatLng } from "@elseway/shared";
import type { Database } from "../db/client";
import type { Region } from "../region/region";
import { findCandidates, type Found } from "./candidates";
import { planFor } from "./plan";
import { matchOf, standingOf, WEIGHT, type Candidate, type Match, type Viewpoint } from "./ranking";
import { Query, type Reading, type Surroundings } from "./query";
import { CELL_ZOOM } from "./terms";
import { loadVocabulary } from "./vocabulary";

export type PlaceSearch = (text: string, position?: LatLng) => Promise<FoundPlace[]>;

interface Scored extends Match {
  candidate: Candidate;
  standing: number;
}

const MAX_RESULTS = 10;
const MAX_PLANS = 12;
/** With fewer results than this, and no whole name among them, the text may have a slip in it. */
const FEW_RESULTS = 5;
/** A place that matches the text this much worse than another is noise, however near it is. */
const MAX_SCORE_BEHIND = 3;
/** A common word is sought in ever larger cells, and at last everywhere. */
const CELL_ZOOMS = [CELL_ZOOM, CELL_ZOOM - 2, CELL_ZOOM - 4, CELL_ZOOM - 7, undefined];

function bestOf(scored: Scored[]): Candidate[] {
  const lowest = Math.max(...scored.map(({ score }) => score)) - MAX_SCORE_BEHIND;
  const ranked = scored
    .filter(({ score }) => score >= lowest)
    .sort((a, b) => b.score + b.standing - (a.score + a.standing));
  const byId = new Map(ranked.map(({ candidate }) => [candidate.id, candidate]));
  return [...byId.values()].slice(0, MAX_RESULTS);
}

function namesLocality({ candidate, isWhole }: Scored): boolean {
  return isWhole && candidate.type === "locality";
}

/** Loads the region's vocabulary, and returns its search. Results come best first. */
export async function createPlaceSearch(db: Database, region: Region): Promise<PlaceSearch> {
  const vocabulary = await loadVocabulary(db, region.id);

  async function answer(readings: Reading[], from: Viewpoint): Promise<Scored[]> {
    const found: Found[] = [];
    let plans = readings.flatMap((one) => planFor(one, vocabulary) ?? []).slice(0, MAX_PLANS);
    for (const zoom of CELL_ZOOMS) {
      if (plans.length === 0) break;
      const batch = await findCandidates(db, region.id, plans, from, zoom);
      found.push(...batch);
      if (batch.some(({ matchesClose }) => matchesClose >= FEW_RESULTS)) break;
      plans = plans.filter((plan) => plan.isCommon);
    }
    return found.map(({ candidate, plan }) => ({
      ...matchOf(candidate, plan.reading),
      candidate,
      standing: standingOf(candidate, from),
    }));
  }

  function answerAsTyped(text: string, from: Viewpoint): Promise<Scored[]> {
    return answer(new Query(text, vocabulary).plainReadings(), from);
  }

  /** Finds `where`, and then looks for `what` as if from there. */
  async function answerAround(
    { what, where }: Surroundings,
    from: Viewpoint,
    isSomewhere: (found: Scored) => boolean = () => true,
  ): Promise<Scored[]> {
    const [position] = bestOf((await answerAsTyped(where, from)).filter(isSomewhere));
    if (!position) return [];
    return answerAsTyped(what, { position, distanceWeight: WEIGHT.distanceFromNamedPlace });
  }

  /** Takes more liberty with the text at each stage, until something is found. */
  async function answerQuery(query: Query, from: Viewpoint): Promise<Scored[]> {
    const stated = query.statedSurroundings;
    const around = stated ? await answerAround(stated, from) : [];
    if (around.length > 0) return around;

    const scored = await answer(query.plainReadings(), from);
    if (scored.length < FEW_RESULTS && !scored.some(({ isWhole }) => isWhole)) {
      scored.push(...(await answer(query.looseReadings(), from)));
    }
    if (scored.length > 0) return scored;

    for (const implied of query.impliedSurroundings) {
      const inTown = await answerAround(implied, from, namesLocality);
      if (inTown.length > 0) return inTown;
    }
    return answer(query.partialReadings(), from);
  }

  return async (text, position) => {
    const from: Viewpoint = position
      ? { position, distanceWeight: WEIGHT.distance }
      : { position: region.center, distanceWeight: WEIGHT.distanceFromCenter };
    const scored = await answerQuery(new Query(text, vocabulary), from);
    return bestOf(scored).map(({ type, rank, searchNames, terms, ...place }) => ({
      ...place,
      distanceMeters: position ? Math.round(metersBetween(position, place)) : null,
    }));
  };
}
