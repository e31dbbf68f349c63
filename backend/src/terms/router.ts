import { readFileSync } from "node:fs";
import escapeHtml from "escape-html";
import { Router } from "express";
import type { Config } from "../config";

function contactLine({ name, email }: Config["operator"]): string {
  const provider = name ? `Elseway is provided by ${escapeHtml(name)}. ` : "";
  const where = email
    ? `write to <a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`
    : "use the support link on Elseway’s page in your app store";
  return `${provider}With a question about this page or your data, ${where}.`;
}

export function createTermsRouter(operator: Config["operator"]): Router {
  const page = readFileSync(new URL("page.html", import.meta.url), "utf8").replace(
    "{{contact}}",
    () => contactLine(operator),
  );
  return Router().get("/terms", (_req, res) => {
    res.set("Cache-Control", "public, max-age=3600").type("html").send(page);
  });
}
