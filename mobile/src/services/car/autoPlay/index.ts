import { HybridAutoPlay } from "@iternio/react-native-auto-play";
import type { CarIntent } from "@/lib/car/screen";
import { createEmitter } from "@/lib/emitter";
import type { CarDisplay } from "../types";
import { openSession, type Session, type SessionOptions } from "./session";

/** CarPlay and Android Auto. */
export function createAutoPlayCar(options: SessionOptions): CarDisplay {
  const intents = createEmitter<[CarIntent]>();
  const connections = createEmitter<[boolean]>();
  let session: Session | null = null;

  // The library also calls this for a car that is connected already.
  HybridAutoPlay.addListener("didConnect", () => {
    session ??= openSession(options, intents.emit);
    connections.emit(true);
  });
  HybridAutoPlay.addListener("didDisconnect", () => {
    session?.close();
    session = null;
    connections.emit(false);
  });

  return {
    onConnection(listener) {
      if (session) listener(true);
      return connections.on(listener);
    },
    onIntent: intents.on,
    show: (view) => session?.show(view),
  };
}
