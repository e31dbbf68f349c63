import {
  audio,
  musicIsLowered,
  phone,
  resetPhone,
  speech as engine,
} from "../../../../test/expoModules";
import { settle } from "../../../../test/settle";
import { createDucking } from "../ducking";
import { createSounds } from "../sounds";
import { createSpeech } from "../speech";

jest.mock("expo-audio", () => jest.requireActual("../../../../test/expoModules").audio);
jest.mock("expo-speech", () => jest.requireActual("../../../../test/expoModules").speech);

const TURN_FILE = 41;

function setUp(localeTag = "en-GB") {
  const duck = createDucking();
  const sounds = createSounds(duck, { neon: { sounds: { turn: TURN_FILE } } });
  return { speech: createSpeech(duck, localeTag), sounds };
}

const chime = () => phone.players.find((player) => player.source === TURN_FILE);

beforeEach(resetPhone);

test("a prompt plays when silenced or locked, and lowers music only while it lasts", async () => {
  const spoken = setUp().speech.speak("Turn left", 0.6);
  await settle();

  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  });
  expect(phone.utterances).toMatchObject([{ text: "Turn left", volume: 0.6, language: undefined }]);
  expect(musicIsLowered()).toBe(true);

  phone.utterances[0].onDone();
  await spoken;
  expect(musicIsLowered()).toBe(false);
});

test("a phone in another language reads the prompts with an English voice", async () => {
  void setUp("de-DE").speech.speak("Turn left", 1);
  await settle();
  expect(phone.utterances[0].language).toBe("en");
});

describe("scenario 25: the next prompt plays and music returns to full volume", () => {
  test("after an utterance fails", async () => {
    const { speech } = setUp();
    const failed = speech.speak("Turn left", 1);
    await settle();
    phone.utterances[0].onError();
    await failed;
    expect(musicIsLowered()).toBe(false);

    void speech.speak("Turn right", 1);
    await settle();
    expect(phone.utterances[1].text).toBe("Turn right");
    expect(musicIsLowered()).toBe(true);
  });

  test("after an utterance never ends", async () => {
    const { speech } = setUp();
    const hung = speech.speak("Turn left", 1);
    await settle();
    const next = speech.speak("Turn right", 1);
    await hung;
    await settle();
    expect(engine.stop).toHaveBeenCalledTimes(1);

    phone.utterances[0].onStopped();
    await settle();
    expect(musicIsLowered()).toBe(true);

    speech.stop();
    await next;
    expect(phone.utterances.map(({ text }) => text)).toEqual(["Turn left", "Turn right"]);
    expect(musicIsLowered()).toBe(false);
  });

  test("after the engine throws", async () => {
    engine.speak.mockImplementationOnce(() => {
      throw new Error("No engine");
    });
    await setUp().speech.speak("Turn left", 1);
    expect(musicIsLowered()).toBe(false);
  });
});

test("a prompt is still tried when the audio session is refused", async () => {
  audio.setIsAudioActiveAsync.mockRejectedValueOnce(new Error("A call is under way"));
  void setUp().speech.speak("Turn left", 1);
  await settle();
  expect(phone.utterances).toHaveLength(1);
});

test("a prompt stopped before the session opens is never spoken", async () => {
  const { speech } = setUp();
  const spoken = speech.speak("Turn left", 1);
  speech.stop();
  await spoken;
  expect(phone.utterances).toEqual([]);
  expect(musicIsLowered()).toBe(false);
});

test.each([{ didJustFinish: true }, { error: "Can't decode" }])(
  "a sound that reports %j frees its player and leaves a prompt playing",
  async (status) => {
    const { speech, sounds } = setUp();
    const played = sounds.play("neon", "turn", 0.5);
    void speech.speak("Turn left", 1);
    await settle();
    expect(chime()).toMatchObject({
      playing: true,
      volume: 0.5,
      options: { keepAudioSessionActive: true },
    });

    chime().report(status);
    await played;
    expect(chime().released).toBe(true);
    expect(musicIsLowered()).toBe(true);
  },
);
