import { Asset } from "expo-asset";
import type { BundledFile } from "@/worlds/assetTypes";
import type { SoundPlayer } from "./soundPlayer";

/**
 * Keeps every sound in memory, so that it plays offline. It uses the audio element itself, because
 * expo-audio hides the browser's refusal to play before the first tap.
 */
export function createSoundPlayer(files: BundledFile[]): SoundPlayer {
  const addressOf = (file: BundledFile): string => Asset.fromModule(file).uri;
  const kept = new Map<BundledFile, string>();

  async function keepAll(): Promise<void> {
    for (const file of files.filter((one) => !kept.has(one))) {
      const response = await fetch(addressOf(file), { priority: "low" });
      if (response.ok) kept.set(file, URL.createObjectURL(await response.blob()));
    }
  }

  function keepWhenOnline(): void {
    keepAll().catch(() => window.addEventListener("online", keepWhenOnline, { once: true }));
  }

  keepWhenOnline();
  return (file, volume) => (onEnd) => {
    const audio = new Audio(kept.get(file) ?? addressOf(file));
    audio.volume = volume;
    audio.onended = onEnd;
    audio.play().catch(onEnd);
    return () => audio.pause();
  };
}
