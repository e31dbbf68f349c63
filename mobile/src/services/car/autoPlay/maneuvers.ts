import type { DrivingSide, Step, TurnDirection, Units } from "@elseway/shared";
import {
  KeepType,
  ManeuverType,
  OffRampType,
  TrafficSide,
  TurnType,
  type BaseManeuver,
  type LinkedLaneGuidance,
  type Maneuver,
  type RoutingManeuver,
} from "@iternio/react-native-auto-play";
import { arrowPictureName, lanePictureName } from "@/lib/car/pictures";
import type { CarGuidance } from "@/lib/car/screen";
import { cardFor, type TurnCard } from "@/lib/guidance/card";
import { worldById } from "@/worlds/catalogue";
import { carImage } from "./images";
import { estimates } from "./trips";

/** Within the ranges that the library maps to Android's lane shapes. */
const LANE_DEGREES: Record<TurnDirection, number> = {
  straight: 0,
  "slight-right": 30,
  "slight-left": -30,
  "turn-right": 90,
  "turn-left": -90,
  "sharp-right": 150,
  "sharp-left": -150,
  "u-turn": -180,
};

/** The kind of maneuver, from which an instrument cluster or head-up display draws its own arrow. */
function classify(base: Omit<BaseManeuver, "maneuverType">, step: Step): Maneuver {
  const turn = (turnType: TurnType): Maneuver => ({
    ...base,
    maneuverType: ManeuverType.Turn,
    turnType,
  });
  const keep = (keepType: KeepType): Maneuver => ({
    ...base,
    maneuverType: ManeuverType.Keep,
    keepType,
  });
  const exit = (offRampType: OffRampType): Maneuver => ({
    ...base,
    maneuverType: ManeuverType.OffRamp,
    offRampType,
  });

  switch (step.maneuver) {
    case "slight-left":
      return turn(TurnType.SlightLeft);
    case "slight-right":
      return turn(TurnType.SlightRight);
    case "turn-left":
      return turn(TurnType.NormalLeft);
    case "turn-right":
      return turn(TurnType.NormalRight);
    case "sharp-left":
      return turn(TurnType.SharpLeft);
    case "sharp-right":
      return turn(TurnType.SharpRight);
    case "u-turn":
      return turn(step.drivingSide === "left" ? TurnType.UTurnRight : TurnType.UTurnLeft);
    case "keep-left":
    case "merge-left":
      return keep(KeepType.Left);
    case "keep-right":
    case "merge-right":
      return keep(KeepType.Right);
    case "exit-left":
      return exit(OffRampType.SlightLeft);
    case "exit-right":
      return exit(OffRampType.SlightRight);
    case "roundabout": {
      // Android throws on an angle that comes without an exit number.
      const { exit: exitNumber, turnDegrees } = step.roundabout ?? {};
      return {
        ...base,
        maneuverType: ManeuverType.Roundabout,
        exitNumber,
        angle: exitNumber && turnDegrees,
      };
    }
    case "ferry":
      return { ...base, maneuverType: ManeuverType.EnterFerry };
    case "depart":
      return { ...base, maneuverType: ManeuverType.Depart };
    case "arrive":
      return { ...base, maneuverType: ManeuverType.Arrive };
    case "straight":
    case "stairs":
      return { ...base, maneuverType: ManeuverType.Straight };
  }
}

function laneDegrees(direction: TurnDirection, side: DrivingSide): number {
  return direction === "u-turn" && side === "left" ? 180 : LANE_DEGREES[direction];
}

/** Every lane names a highlighted angle, because Android drops those that don't. */
function laneGuidance(
  { lanes, drivingSide, instruction }: Step,
  worldId: string,
): LinkedLaneGuidance | undefined {
  if (!lanes?.length) return undefined;
  return {
    instructionVariants: [instruction],
    lanes: lanes.map(({ directions, use }) => {
      const shown = use ?? directions[0];
      const picture = `${use ? "lane" : "other-lane"}-${lanePictureName(shown, drivingSide)}`;
      return {
        isPreferred: use !== null,
        highlightedAngle: laneDegrees(shown, drivingSide),
        angles: directions
          .filter((one) => one !== shown)
          .map((one) => laneDegrees(one, drivingSide)),
        image: carImage(worldId, picture),
      };
    }),
  };
}

interface Look {
  worldId: string;
  units: Units;
  /** Differs whenever anything but the distance does. */
  panelId: number;
}

/** The maneuver panel: the next turn, and the one after it. */
export function panelManeuvers(
  { route, destination, progress }: CarGuidance,
  { worldId, units, panelId }: Look,
): [RoutingManeuver] | [RoutingManeuver, RoutingManeuver] {
  const secondsPerMeter = progress.remainingSeconds / Math.max(1, progress.remainingMeters);

  function maneuver(
    slot: string,
    { step, kicker, title, sign }: TurnCard,
    meters: number,
  ): RoutingManeuver {
    const base = {
      id: `${panelId}-${slot}`,
      travelEstimates: estimates(meters, meters * secondsPerMeter, units),
      trafficSide: step.drivingSide === "left" ? TrafficSide.Left : TrafficSide.Right,
      roadName: [title],
      highwayExitLabel: step.sign?.exitNumber,
    };
    // The car shows the first that fits.
    const wordings = [
      ...(sign ? [`${kicker}: ${title}. ${sign}`] : []),
      `${kicker}: ${title}`,
      title,
    ];
    return {
      ...classify(base, step),
      type: "routing",
      attributedInstructionVariants: wordings.map((text) => ({ text })),
      symbolImage: carImage(worldId, `arrow-${arrowPictureName(step)}`),
      cardBackgroundColor: worldById(worldId).inks.turn.fill,
    };
  }

  const card = cardFor(route, progress.stepIndex, destination.name);
  const now = {
    ...maneuver("now", card, progress.metersToTurn),
    linkedLaneGuidance: progress.showLanes ? laneGuidance(card.step, worldId) : undefined,
  };
  if (!card.next) return [now];
  return [
    now,
    maneuver("next", cardFor(route, progress.stepIndex + 1, destination.name), card.step.meters),
  ];
}
