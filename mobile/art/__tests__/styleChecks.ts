import { createRequire } from "node:module";
import { categorySchema } from "@elseway/shared";
import { isExpression } from "@maplibre/maplibre-gl-style-spec";

/** The published reference. The package's main entry leaves out its support tables. */
const SPEC = createRequire(import.meta.url)("@maplibre/maplibre-gl-style-spec/dist/latest.json");

function operatorsIn(value) {
  if (!Array.isArray(value) || typeof value[0] !== "string") return [];
  const [operator, ...operands] = value;
  if (operator === "literal") return [operator];
  if (operator === "interpolate") return [operator, ...operands.slice(1).flatMap(operatorsIn)];
  const isLabel = (index) => operator === "match" && index % 2 === 1 && index < operands.length - 1;
  return [operator, ...operands.filter((_, index) => !isLabel(index)).flatMap(operatorsIn)];
}

function isOnPhones(entry, feature = "basic functionality") {
  const support = entry?.["sdk-support"]?.[feature];
  return ["ios", "android"].every((platform) => /^\d/.test(support?.[platform] ?? ""));
}

/** What a layer uses that the specification doesn't list for both iOS and Android. */
export function unsupportedOnPhones(layer) {
  const faults = [];
  const operators = operatorsIn(layer.filter);
  for (const group of ["layout", "paint"]) {
    for (const [name, value] of Object.entries(layer[group] ?? {})) {
      const entry = SPEC[`${group}_${layer.type}`][name];
      const used = isExpression(value) ? operatorsIn(value) : [];
      if (!isOnPhones(entry)) faults.push(name);
      if (used.includes("get") && !isOnPhones(entry, "data-driven styling"))
        faults.push(`${name} by feature`);
      operators.push(...used);
    }
  }
  return [...faults, ...operators.filter((name) => !isOnPhones(SPEC.expression_name.values[name]))];
}

function resultsOf(value) {
  if (!Array.isArray(value)) return [String(value)];
  const [operator, ...operands] = value;
  const every = (first) =>
    operands.filter((_, index) => index >= first && (index - first) % 2 === 0);
  if (operator === "step") return every(1).flatMap(resultsOf);
  if (operator === "case") return [...every(1), operands.at(-1)].flatMap(resultsOf);
  if (operator === "match") return [...every(2), operands.at(-1)].flatMap(resultsOf);
  if (operator === "get" && operands[0] === "category") return categorySchema.options;
  if (operator !== "concat") throw new Error(`Can't tell what ${JSON.stringify(value)} names.`);
  return operands
    .map(resultsOf)
    .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => head + tail)));
}

/** Every sprite that a style can ask for. */
export function imagesNamed(style) {
  const names = style.layers
    .flatMap((layer) => Object.entries({ ...layer.layout, ...layer.paint }))
    .filter(([name]) => /-(image|pattern)$/.test(name))
    .flatMap(([, value]) => resultsOf(value));
  return [...new Set(names)].filter(Boolean).sort();
}
