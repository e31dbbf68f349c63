import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from "expo-audio";
import { Platform } from "react-native";
import type { BundledFile } from "@/worlds/assetTypes";
import type { Ducking } from "./channel";
import { createQueue } from "./queue";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro bundles a file
const SILENCE: BundledFile = require("./silence.wav");

/**
 * Other apps' audio is lowered from the first of our prompts and sounds until the last one ends.
 * expo-speech does none of this: on iOS it leaves the audio session to the app, and on Android it
 * takes no audio focus, which only a playing player holds. So a silent one loops there.
 */
export function createDucking(): Ducking {
  const inTurn = createQueue();
  let holders = 0;
  let silence: AudioPlayer | undefined;

  async function lower(): Promise<void> {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
    });
    await setIsAudioActiveAsync(true);
    if (Platform.OS !== "android") return;
    silence ??= createAudioPlayer(SILENCE);
    silence.loop = true;
    silence.play();
  }

  async function restore(): Promise<void> {
    silence?.pause();
    await setIsAudioActiveAsync(false);
  }

  let lowered = Promise.resolve(false);
  return async (play) => {
    if (holders++ === 0) lowered = inTurn(lower);
    try {
      // A refusal, as during a phone call, is no reason not to try the prompt.
      await lowered;
      await play();
    } finally {
      if (--holders === 0) await inTurn(restore);
    }
  };
}
