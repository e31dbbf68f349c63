/** Every instruction stands alone on a card, and also follows "In 200 metres, " or "then ". */
import type { Maneuver, TravelMode, TurnDirection } from "@elseway/shared";
import type { Move, WayKind } from "./moves";
import { inSentence } from "./roadNames";
import { sideOf } from "./turns";

const TURNS: Record<TurnDirection, string> = {
  straight: "continue straight",
  "slight-left": "bear left",
  "slight-right": "bear right",
  "turn-left": "turn left",
  "turn-right": "turn right",
  "sharp-left": "turn sharp left",
  "sharp-right": "turn sharp right",
  "u-turn": "make a U-turn",
};

const ONTO_WAY: Record<WayKind, string> = {
  path: "onto the path",
  "cycle path": "onto the cycle path",
  trail: "onto the trail",
  crossing: "to cross the road",
  bridge: "over the bridge",
  underpass: "through the underpass",
};

const ORDINALS = "first second third fourth fifth sixth seventh eighth ninth tenth".split(" ");
const COMPASS = "north northeast east southeast south southwest west northwest".split(" ");

type Words = (string | false | undefined)[];

/** Where the move leads: "onto the M4 toward Cardiff", "to stay on High Street", or nothing. */
function leadsTo({ action, road, fromRoad, way, signpost, nextRoad }: Move): string {
  const isRamp = action === "on-ramp" || action === "off-ramp";
  const target = ((isRamp || action === "fork") && signpost.roadNumber) || road;
  const toward =
    signpost.places.find((place) => place !== target && place !== fromRoad) ??
    (target ? "" : (signpost.roadNumber ?? nextRoad));
  const stays = target === fromRoad && !isRamp && action !== "merge";
  return phrase([
    target ? `${stays ? "to stay on" : "onto"} ${inSentence(target)}` : way && ONTO_WAY[way],
    toward && `toward ${inSentence(toward)}`,
  ]);
}

function phrase(words: Words): string {
  return words.filter(Boolean).join(" ");
}

function turnWords(move: Move, mode: TravelMode): Words {
  const { direction, road, way } = move;
  const turn = direction === "u-turn" && mode === "walk" ? "turn back" : TURNS[direction];
  if (move.sidesteps) {
    const [first, second] = sideOf(direction) === "left" ? ["left", "right"] : ["right", "left"];
    return [`turn ${first} and immediately ${second}`, leadsTo(move)];
  }
  if (!move.crossesRoad) {
    return [turn, move.atEndOfRoad && !road && !way ? "at the end of the road" : leadsTo(move)];
  }
  if (direction === "straight") {
    return ["cross the road and continue", road ? `on ${inSentence(road)}` : "straight"];
  }
  return ["cross the road and", turn, way !== "crossing" && leadsTo(move)];
}

function ferryWords(name: string): Words {
  // Many ferries are named by a list of their stops, which is for the card and not for the voice.
  if (/ [-–—] /.test(name)) return ["take the ferry"];
  return ["take the", name.replace(/^the /i, ""), !/\bferry\b/i.test(name) && "ferry"];
}

function wordsFor(move: Move, mode: TravelMode, bearing: number): Words {
  const { road, way, signpost, roundabout } = move;
  const side = sideOf(move.direction);
  const onSide = side && `on the ${side}`;
  const setOff = [
    `head ${COMPASS[Math.round(bearing / 45) % COMPASS.length]}`,
    road ? `on ${inSentence(road)}` : way && `on the ${way}`,
  ];

  switch (move.action) {
    case "depart":
      return setOff;
    case "turn":
      return turnWords(move, mode);
    case "fork":
      return [
        `keep ${side ?? "straight"}`,
        signpost.exitNumber && `to take exit ${signpost.exitNumber}`,
        leadsTo(move) || (!signpost.exitNumber && "at the fork"),
      ];
    case "on-ramp":
      return ["take the ramp", onSide ?? "ahead", leadsTo(move)];
    case "off-ramp":
      return signpost.exitNumber
        ? [`take exit ${signpost.exitNumber}`, side !== move.drivingSide && onSide, leadsTo(move)]
        : ["take the exit", onSide, leadsTo(move)];
    case "merge":
      return ["merge", leadsTo(move) || side || "with the traffic"];
    case "enter-roundabout": {
      if (!roundabout?.exit) return ["enter the roundabout"];
      const ordinal = ORDINALS.at(roundabout.exit - 1);
      const exit = ordinal ? `the ${ordinal} exit` : `exit ${roundabout.exit}`;
      return [`at the roundabout, take ${exit}`, leadsTo(move)];
    }
    case "leave-roundabout":
      return ["leave the roundabout", leadsTo({ ...move, fromRoad: "" })];
    case "board-ferry":
      return ferryWords(road);
    case "leave-ferry":
      return ["leave the ferry and", ...setOff];
    case "stairs":
      return ["take the stairs", onSide];
    case "arrive":
      return [onSide ? `your destination is ${onSide}` : "arrive at your destination"];
  }
}

/** `bearing` is the direction in which the move sets off. */
export function instructionFor(move: Move, mode: TravelMode, bearing: number): string {
  const text = phrase([...wordsFor(move, mode, bearing), move.dismounts && "and walk your bike"]);
  return text[0].toUpperCase() + text.slice(1);
}

/** The arrow that goes with the instruction. */
export function maneuverFor({ action, direction, drivingSide }: Move): Maneuver {
  const side = sideOf(direction);
  switch (action) {
    case "turn":
    case "on-ramp":
      return direction;
    case "fork":
      return side ? `keep-${side}` : "straight";
    case "off-ramp":
      return `exit-${side ?? drivingSide}`;
    case "merge":
      return `merge-${side ?? (drivingSide === "left" ? "right" : "left")}`;
    case "enter-roundabout":
      return "roundabout";
    case "leave-roundabout":
      return `exit-${drivingSide}`;
    case "board-ferry":
      return "ferry";
    case "leave-ferry":
      return "straight";
    default:
      return action;
  }
}
