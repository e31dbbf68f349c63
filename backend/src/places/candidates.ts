import type { Database } from "../db/client";
import { metersPerUnit, project } from "../db/mercator";
import { cellWidth, lookupAround, type Plan } from "./plan";
import { WEIGHT, type Candidate, type Viewpoint } from "./ranking";

const CANDIDATES_PER_PLAN = 20;
const KM_PER_DEGREE = 111.2;

export interface Found {
  candidate: Candidate;
  plan: Plan;
  /** How many places matched the plan within a cell's width, candidates or not. */
  matchesClose: number;
}

/**
 * The order is a rough form of the score in `ranking.ts`, which has the last word. The subqueries
 * hide the arrays' lengths, or PostgreSQL would plan the statement afresh for every search.
 */
function statementFor(regionId: number): string {
  return `
    select plan.number::int as "planNumber", id, type, name, address, lat, lng, category, kind, rank,
      provider_id as "providerId", search_names as "searchNames", close::int as "matchesClose",
      array_to_string(tsvector_to_array(terms), ' ') as terms
    from unnest((select $1::tsquery[]), (select $2::tsquery[]), (select $3::tsquery[]),
                (select $4::tsquery[]), (select $5::boolean[]))
      with ordinality as plan (lookup, filter, whole, exact, wants_street, number),
    lateral (
      select places.*, count(*) filter (where km < $10) over () as close
      from places,
        lateral (select sqrt(((lat - $7) * ${KM_PER_DEGREE}) ^ 2 + ((lng - $8) * $9) ^ 2) as km) as away
      where region_id = ${regionId} and terms @@ plan.lookup
        and (terms @@ plan.filter) is true -- in this form it is not looked up in the index
        and (type = 'street' or not plan.wants_street)
      order by
        case when type = 'address' or terms @@ plan.whole then ${WEIGHT.share} else 0 end
        + case when terms @@ plan.exact then ${WEIGHT.wholeName * 2}::float8 else 0 end
        - ${WEIGHT.importance / 100}::float8 * rank
        - $6 * ln(1 + km) desc
      limit ${CANDIDATES_PER_PLAN}
    ) as place`;
}

/** The likeliest places for each plan. With a `cellZoom`, common plans look only close by. */
export async function findCandidates(
  db: Database,
  regionId: number,
  plans: Plan[],
  { position, distanceWeight }: Viewpoint,
  cellZoom: number | undefined,
): Promise<Found[]> {
  const here = project(position);
  const lookups = plans.map((plan) =>
    plan.isCommon && cellZoom ? lookupAround(plan, here, cellZoom) : plan.lookup,
  );
  type Row = Omit<Candidate, "terms"> & { planNumber: number; matchesClose: number; terms: string };
  const { rows } = await db.$client.query<Row>({
    name: `search_${regionId}`,
    text: statementFor(regionId),
    values: [
      lookups,
      plans.map(({ filter }) => filter),
      plans.map(({ wholeName, kind }) => [wholeName, kind].filter(Boolean).join("|") || null),
      plans.map(({ exactName }) => exactName),
      plans.map(({ reading }) => reading.wantsStreet ?? false),
      distanceWeight,
      position.lat,
      position.lng,
      KM_PER_DEGREE * metersPerUnit(here),
      (cellWidth(cellZoom ?? 0) * metersPerUnit(here)) / 1000,
    ],
  });
  return rows.map(({ planNumber, matchesClose, terms, ...place }) => ({
    candidate: { ...place, terms: terms.split(" ") },
    plan: plans[planNumber - 1],
    matchesClose,
  }));
}
