import type { Stores } from "@/store/stores";
import type { SoundName } from "@/worlds/types";
import type { Services } from "../types";

/** Longer than any prompt takes to say. */
const UTTERANCE_EXPIRY_MS = 15_000;
/** A turn's chime that comes later than this would seem to be about something else. */
const TURN_SOUND_EXPIRY_MS = 2000;

/** The trip's one audio channel. Speech never waits; a world sound waits for silence. */
export interface Announcer {
  /** Replaces whatever is being said or played. A `direction` holds only for the current route. */
  say(text: string, kind: "direction" | "news"): void;
  play(name: SoundName): void;
  /** Stops a direction in mid-sentence, and lets other speech finish. */
  dropDirection(): void;
  stopSpeech(): void;
  stopAll(): void;
  /** Gives up on an utterance that never ended. No timer does this: it may be frozen. */
  expire(): void;
}

export function createAnnouncer(
  { speech, sounds }: Pick<Services, "speech" | "sounds">,
  { guidance, settings }: Pick<Stores, "guidance" | "settings">,
  elapsedMs: () => number,
): Announcer {
  let utterance: { kind: "direction" | "news"; sinceMs: number } | null = null;
  let waitingSound: { name: SoundName; sinceMs: number } | null = null;
  let soundsPlaying = 0;

  function play(name: SoundName): void {
    const { worldSounds, worldId, volume } = settings.getState();
    if (!worldSounds) return;
    if (utterance) {
      waitingSound = { name, sinceMs: elapsedMs() };
      return;
    }
    const ended = (): void => void soundsPlaying--;
    soundsPlaying++;
    sounds.play(worldId, name, volume).then(ended, ended);
  }

  function fallSilent(): void {
    const sound = waitingSound;
    utterance = null;
    waitingSound = null;
    const isStale = sound?.name === "turn" && elapsedMs() - sound.sinceMs > TURN_SOUND_EXPIRY_MS;
    if (sound && !isStale) play(sound.name);
    guidance.setState({ speaking: false });
  }

  function stopSpeech(): void {
    if (!utterance) return;
    speech.stop();
    fallSilent();
  }

  function stopSounds(): void {
    waitingSound = null;
    if (soundsPlaying > 0) sounds.stop();
  }

  return {
    play,
    stopSpeech,
    say(text, kind) {
      if (guidance.getState().muted) return;
      stopSounds();
      const own = { kind, sinceMs: elapsedMs() };
      utterance = own;
      guidance.setState({ speaking: true });
      speech.speak(text, settings.getState().volume).then(
        () => utterance === own && fallSilent(),
        () => utterance === own && stopSpeech(),
      );
    },
    dropDirection() {
      if (utterance?.kind === "direction") stopSpeech();
    },
    stopAll() {
      stopSounds();
      stopSpeech();
    },
    expire() {
      if (utterance && elapsedMs() - utterance.sinceMs >= UTTERANCE_EXPIRY_MS) stopSpeech();
    },
  };
}
