import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

/** Wordings of the JavaScript engines and of React. They say what broke, and hold no data. */
const KNOWN_FAULTS = [
  /Cannot (read|set) propert(y|ies)/,
  /Cannot convert (undefined|null) value to object/,
  /is not (a function|a constructor|an object|iterable|defined)/,
  /Maximum (call stack size|update depth) exceeded/,
  /Rendered (more|fewer) hooks/,
  /Invalid (array length|hook call|time value)/,
  /JSON Parse error/,
  /Network request failed/,
];

/** No pattern can spot a place name, so a message is never sent: only a known wording in it. */
function scrubMessage(message = ""): string {
  return KNOWN_FAULTS.map((fault) => fault.exec(message)?.[0]).find(Boolean) ?? "Message withheld";
}

/** A browser can name the page, with its route and parameters, as a frame's file. */
function scrubFile(address = ""): string | undefined {
  const script = /[\w.-]+\.(js|bundle|jsbundle|hbc|java|kt)$/.exec(address.split(/[?#]/)[0]);
  return script ? `app:///${script[0]}` : undefined;
}

function scrubFrame(frame: StackFrame): StackFrame {
  const { lineno, colno, in_app, module, platform } = frame;
  const filename = scrubFile(frame.filename);
  return { filename, function: frame.function, lineno, colno, in_app, module, platform };
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: scrubMessage(value),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // A line of a long message can be misread as a frame, and then it names no script.
    stacktrace: { frames: stacktrace?.frames?.map(scrubFrame).filter((frame) => frame.filename) },
  };
}

/**
 * Rebuilds a crash report from the fields that can't hold a place, a query, a coordinate or a tile
 * number. Everything else is left out, including fields that a later SDK adds.
 */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { family: device?.family, model: device?.model },
    },
  };
}
