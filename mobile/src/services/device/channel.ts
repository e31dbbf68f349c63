/** Keeps other apps' audio lowered until `play` settles. */
export type Ducking = (play: () => Promise<void>) => Promise<void>;

/** Starts something audible, calls `onEnd` when it ends or fails, and returns how to stop it. */
export type Playback = (onEnd: () => void) => () => void;

export interface Channel {
  /** Replaces what is playing. Resolves when this ends, fails or is stopped, and never rejects. */
  play(playback: Playback): Promise<void>;
  stop(): void;
}

/**
 * Plays one thing at a time. Stopping waits for no answer from the system, so a hung utterance
 * holds up neither the next one nor the music.
 */
export function createChannel(duck: Ducking): Channel {
  let stopCurrent: (() => void) | undefined;

  function stop(): void {
    stopCurrent?.();
  }

  async function play(playback: Playback): Promise<void> {
    stop();
    let halt: (() => void) | undefined;
    let settle: (() => void) | undefined;

    function end(): void {
      if (stopCurrent !== end) return;
      stopCurrent = undefined;
      settle?.();
      halt?.();
    }

    function start(resolve: () => void): void {
      if (stopCurrent !== end) return resolve();
      settle = resolve;
      halt = playback(end);
    }

    stopCurrent = end;
    await duck(() => new Promise(start)).catch(end);
  }

  return { play, stop };
}
