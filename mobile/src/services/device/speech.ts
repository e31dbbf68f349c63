import { speak, stop } from "expo-speech";
import type { Speech } from "../types";
import { createChannel, type Ducking } from "./channel";

export function createSpeech(duck: Ducking, localeTag: string): Speech {
  const channel = createChannel(duck);
  // Prompts are English. An English phone keeps its own accent, and Android takes no region here.
  const language = localeTag.startsWith("en") ? undefined : "en";

  return {
    speak: (text, volume) =>
      channel.play((onEnd) => {
        speak(text, { language, volume, onDone: onEnd, onStopped: onEnd, onError: onEnd });
        return () => void stop();
      }),
    stop: channel.stop,
  };
}
