import {
  errorBodySchema,
  foundPlacesSchema,
  NEARBY_RADIUS_METERS,
  routeOptionsSchema,
  tileJsonSchema,
} from "@elseway/shared";
import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import type { ZodType } from "zod";
import { ApiError, FINAL_REFUSALS } from "@/lib/apiError";
import type { Api } from "./types";

const API_TIMEOUT_MS = 10_000;

function toApiError(error: unknown): ApiError {
  const body = isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : null;
  return new ApiError(FINAL_REFUSALS.find((code) => code === body?.error.code) ?? "unreachable");
}

export function createApi(baseURL: string, timeout: number = API_TIMEOUT_MS): Api {
  const http = axios.create({ baseURL, timeout });

  async function call<T>(schema: ZodType<T>, request: AxiosRequestConfig): Promise<T> {
    try {
      return schema.parse((await http.request(request)).data);
    } catch (error) {
      throw toApiError(error);
    }
  }

  return {
    termsUrl: http.getUri({ url: "/terms" }),
    search: (q, near, signal) =>
      call(foundPlacesSchema, {
        url: "/places/search",
        params: { q, lat: near?.lat, lng: near?.lng },
        signal,
      }),
    nearby: (category, { lat, lng }, signal) =>
      call(foundPlacesSchema, {
        url: "/places/nearby",
        params: { category, lat, lng, radius: NEARBY_RADIUS_METERS },
        signal,
      }),
    routes: (data, signal) =>
      call(routeOptionsSchema, { method: "POST", url: "/routes", data, signal }),
    tileJson: (signal) => call(tileJsonSchema, { url: "/tiles.json", signal }),
  };
}
