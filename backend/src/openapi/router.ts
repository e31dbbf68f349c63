import { Router } from "express";
import { openApiDocument } from "./document";

export function createOpenApiRouter(): Router {
  const document = openApiDocument();
  return Router().get("/openapi.json", (_req, res) => {
    res.json(document);
  });
}
