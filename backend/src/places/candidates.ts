import type { Database } from "../db/client";
import { project } from "../db/mercator";
import { lookupAround, type Plan } from "./plan";
import { WEIGHT, type Candidate, type Viewpoint } from "./ranking";

const CANDIDATES_PER_PLAN = 20;
const KM_PER_DEGREE = 111.2;

export interface Found {
  candidate: Candidate;
  plan: Plan;
}

/** The order is a rough form of the score in `ranking.ts`, which has the last word. */
function statementFor(regionId: number): string {
  return `
    select plan.number::int as "planNumber", id, type, name, address, lat, lng, category, kind, rank,
      provider_id as "providerId", search_names as "searchNames",
      array_to_string(tsvector_to_array(terms), ' ') as terms
    from unnest($1::tsquery[], $2::tsquery[], $3::tsquery[], $4::tsquery[], $5::boolean[])
      with ordinality as plan (lookup, filter, whole, exact, wants_street, number),
    lateral (
      select * from places
      where region_id = ${regionId} and terms @@ plan.lookup
        and (terms @@ plan.filter) is true -- in this form it is not looked up in the index
        and (type = 'street' or not plan.wants_street)
      order by
        case when type = 'address' or terms @@ plan.whole then ${WEIGHT.share} else 0 end
        + case when terms @@ plan.exact then ${WEIGHT.wholeName * 2}::float8 else 0 end
        - ${WEIGHT.importance / 100}::float8 * rank
        - $6 * ln(1 + sqrt(((lat - $7) * ${KM_PER_DEGREE}) ^ 2 + ((lng - $8) * $9) ^ 2)) desc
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
  const lookups = plans.map((plan) =>
    plan.isCommon && cellZoom ? lookupAround(plan, project(position), cellZoom) : plan.lookup,
  );
  type Row = Omit<Candidate, "terms"> & { planNumber: number; terms: string };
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
      KM_PER_DEGREE * Math.cos((position.lat * Math.PI) / 180),
    ],
  });
  return rows.map(({ planNumber, terms, ...place }) => ({
    candidate: { ...place, terms: terms.split(" ") },
    plan: plans[planNumber - 1],
  }));
}
