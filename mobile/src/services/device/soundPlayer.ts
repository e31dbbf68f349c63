import { createAudioPlayer } from "expo-audio";
import type { BundledFile } from "@/worlds/assetTypes";
import type { Playback } from "./channel";

export type SoundPlayer = (file: BundledFile, volume: number) => Playback;

/** The files are inside the app, so there is nothing to fetch ahead. */
export function createSoundPlayer(_files: BundledFile[]): SoundPlayer {
  return (file, volume) => (onEnd) => {
    // Otherwise iOS closes the audio session when the sound ends, in the middle of a prompt.
    const player = createAudioPlayer(file, { keepAudioSessionActive: true });
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.didJustFinish || status.error) onEnd();
    });
    player.volume = volume;
    player.play();
    return () => {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    };
  };
}
