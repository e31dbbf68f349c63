import { z } from "zod";

export const controlsSchema = z.object({
  /** Virtual seconds per real second during a trip. */
  multiplier: z.number().positive(),
  /** Time stands still, unless it is stepped. */
  paused: z.boolean(),
  /** Time runs, but the user stays where they are. */
  standing: z.boolean(),
  weakSignal: z.boolean(),
  tunnelsBlockSignal: z.boolean(),
  /** The standard deviation of a fix's error, east and north, with a clear signal. */
  noiseMeters: z.number().nonnegative(),
  /** The real position of this device replaces the simulated one. */
  useDevice: z.boolean(),
  access: z.object({
    permission: z.enum(["unasked", "denied", "while-in-use", "always"]),
    canAskAgain: z.boolean(),
    switchedOn: z.boolean(),
    precise: z.boolean(),
  }),
  /** The most that the user will allow when the app asks. */
  answer: z.enum(["denied", "while-in-use", "always"]),
});

export interface SimulatorControls extends z.infer<typeof controlsSchema> {
  /** Set by the simulator alone. */
  wrongTurn: "none" | "searching" | "taking" | "unavailable";
}

export const DEFAULT_CONTROLS: SimulatorControls = {
  multiplier: 1,
  paused: false,
  standing: false,
  weakSignal: false,
  tunnelsBlockSignal: true,
  noiseMeters: 0,
  useDevice: false,
  access: { permission: "while-in-use", canAskAgain: true, switchedOn: true, precise: true },
  answer: "always",
  wrongTurn: "none",
};
