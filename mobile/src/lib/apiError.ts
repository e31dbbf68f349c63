/** The refusals that Retry can't help with. Every other failure is "unreachable". */
export const FINAL_REFUSALS = ["outside_coverage", "no_route", "too_far"] as const;

export type ApiFailure = (typeof FINAL_REFUSALS)[number] | "unreachable";

export const FAILURE_TEXT: Record<ApiFailure, { title: string; advice: string }> = {
  unreachable: {
    title: "Can't reach directions right now",
    advice: "Check your connection, then try again.",
  },
  outside_coverage: {
    title: "Outside the mapped region",
    advice: "Your position or the destination is too far from the streets that Elseway knows.",
  },
  no_route: {
    title: "No route found",
    advice: "There is no way there for this travel mode. Try another mode or a place nearby.",
  },
  too_far: {
    title: "Too far for one trip",
    advice: "Elseway can't plan that far in this travel mode. Choose a stop along the way.",
  },
};

/** Holds the kind of failure and nothing of the request, so it is safe in a crash report. */
export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(FAILURE_TEXT[failure].title);
  }
}

export function failureOf(error: unknown): ApiFailure {
  return error instanceof ApiError ? error.failure : "unreachable";
}
