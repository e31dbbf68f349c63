import { z } from "zod";

/** Every refusal that the API gives, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  not_found: 404,
  too_large: 413,
  outside_coverage: 422,
  no_route: 422,
  too_far: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
    message: z.string(),
  }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** Thrown by any part of the backend. Its message is safe to show to the caller. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
