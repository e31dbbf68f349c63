import { toLngLat } from "@elseway/shared";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { createEmitter } from "@/lib/emitter";
import { corridorOf } from "@/lib/map/corridor";
import { pointFeature } from "@/lib/map/geoJson";
import { createMapService } from "..";
import { settle } from "../../../../test/settle";
import { CAFE, fixOn, guidingOn, PHONE, routeBy, TILES } from "../../../../test/mapFixtures";
import { camera, mapLibre, mapView, native, resetNative } from "../../../../test/mapLibreNative";
import { COVER_LIMIT_MS } from "../phone/skin";

function mockNative() {
  return jest.requireActual("../../../../test/mapLibreNative");
}
jest.mock("@maplibre/maplibre-react-native", () => mockNative().mapLibre);
jest.mock("expo-asset", () => ({ Asset: mockNative().Asset }));
jest.mock("expo-file-system", () => mockNative().fileSystem);
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: {},
  digestStringAsync: async () => "new",
}));
jest.mock("react-native-reanimated", () => ({ useReducedMotion: () => false }));
jest.mock("../../../../assets/glyphs", () => ({
  GLYPH_FILES: { Sans: { "0-255": "latin", "1024-1279": "cyrillic" } },
}));
jest.mock("../../../../assets/worlds", () => {
  const world = (spriteSheet) => ({
    spriteSheet,
    style: jest.requireActual("../../../../assets/worlds/afterglow/style.json"),
    spriteIndex: jest.requireActual("../../../../assets/worlds/afterglow/sprites.json"),
  });
  return { WORLD_ASSETS: { first: world("first_png"), second: world("second_png") } };
});

const ROUTE = routeBy("corner", [0, 300], [90, 4000]);
const FOLDER = "file:///cache/map/new";
const host = (testID: string) => screen.getByTestId(testID).props;
const style = () => JSON.parse(host("Map").mapStyle);
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const mapEvent = (name: string, nativeEvent = {}) =>
  act(async () => host("Map")[name]({ nativeEvent }));

async function layOut() {
  for (const view of screen.getAllByTestId("map-phone")) {
    fireEvent(view, "layout", { nativeEvent: { layout: PHONE } });
  }
  await act(settle);
  await wait(2000);
}

async function mount(more = {}) {
  const { MapView } = createMapService();
  const changes = createEmitter();
  let fix = fixOn(ROUTE, 10);
  const puck = { get: () => fix, subscribe: changes.on };
  const props = {
    ...guidingOn(ROUTE),
    display: "phone",
    active: true,
    worldId: "first",
    tiles: TILES,
    puck,
    ...more,
  };
  const screens = (...stack) => (
    <View>
      {stack.map((own, index) => (
        <MapView key={index} {...props} {...own} />
      ))}
    </View>
  );
  render(screens({}));
  await layOut();
  await mapEvent("onDidFinishLoadingStyle");
  return {
    show: (...stack) => screen.rerender(screens(...stack)),
    moveTo(alongMeters: number) {
      fix = fixOn(ROUTE, alongMeters);
      act(() => changes.emit());
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetNative();
});

describe("the native map", () => {
  test("reads sprites and whole fonts from files, and clears an older release's", async () => {
    native.files.set("file:///cache/map/old/first.png", "");
    await mount();
    expect(style()).toMatchObject({
      sprite: `${FOLDER}/first`,
      glyphs: `${FOLDER}/{fontstack}.pbf`,
    });
    expect(Object.keys(style().sources)).toEqual(["overview", "streets"]);
    const read = (name) => Buffer.from(native.files.get(`${FOLDER}/${name}`)).toString();
    expect(["first.png", "second@2x.png", "Sans.pbf"].map(read)).toEqual([
      "<first_png>",
      "<second_png>",
      "<latin><cyrillic>",
    ]);
    expect(native.files.has("file:///cache/map/old/first.png")).toBe(false);
    for (const { source } of style().layers) {
      if (source && !style().sources[source]) expect(host(`Source ${source}`).data).toBeDefined();
    }
  });

  test("eases to a fix with no new render of the map or the far route, and then stops", async () => {
    const { moveTo } = await mount();
    const before = [host("Map"), host("Source route-far"), host("Source route-middle")];
    moveTo(25);
    await wait(2000);
    expect(camera.setStop).toHaveBeenLastCalledWith({
      center: toLngLat(fixOn(ROUTE, 25)),
      zoom: 17,
      bearing: 0,
      pitch: 55,
      padding: { top: 354, right: 0, bottom: 0, left: 0 },
      duration: 120,
      easing: "linear",
    });
    expect(host("Source route-near").data.features[0].geometry.coordinates.at(-1)).toEqual(
      toLngLat(fixOn(ROUTE, 25)),
    );
    expect(screen.getByTestId("puck")).toBeOnTheScreen();
    before.forEach((props) => expect(host(props.testID)).toBe(props));
    expect(jest.getTimerCount()).toBe(0);
  });

  test("keeps following on a locked phone, where no timer fires", async () => {
    const { moveTo } = await mount();
    const startMs = performance.now();
    const now = jest.spyOn(performance, "now");
    for (const second of [1, 2, 3, 4]) {
      now.mockReturnValue(startMs + second * 1000);
      moveTo(10 + 15 * second);
    }
    now.mockRestore();
    const [{ center, duration }] = camera.setStop.mock.lastCall!;
    expect(center[1]).toBeGreaterThan(fixOn(ROUTE, 50).lat);
    expect(duration).toBe(1500);
  });

  test("changes world under a picture of the old one, and keeps its route", async () => {
    const { show } = await mount();
    const route = host("Source route-middle").data;
    show({ worldId: "second" });
    await act(settle);
    expect(style().sprite).toBe(`${FOLDER}/first`);
    fireEvent(screen.getByTestId("map-cover"), "loadEnd");
    expect(style().sprite).toBe(`${FOLDER}/second`);
    await mapEvent("onDidFinishRenderingMapFully");
    expect(screen.queryByTestId("map-cover")).toBeNull();
    expect(host("Source route-middle").data).toBe(route);
  });

  test.each([
    ["never comes", () => new Promise<string>(() => {})],
    ["fails", () => Promise.reject(new Error("No surface"))],
    ["never shows", async () => "data:,"],
  ])("changes world all the same when the picture %s", async (_, takePicture) => {
    const { show } = await mount();
    mapView.createStaticMapImage.mockImplementationOnce(takePicture);
    show({ worldId: "second" });
    await act(settle);
    await wait(COVER_LIMIT_MS);
    expect([style().sprite, screen.queryByTestId("map-cover")]).toEqual([`${FOLDER}/second`, null]);
  });

  test("dims and hides labels with no change of style", async () => {
    const { show } = await mount({ guiding: false });
    const { mapStyle } = host("Map");
    show({ guiding: true, dimmed: true });
    expect(host("Layer night").layout).toEqual({ visibility: "visible" });
    expect(host("Layer places").layout).toEqual({ visibility: "none" });
    expect(host("Layer street-names").filter).toContainEqual(["!=", ["get", "name"], "Street 2"]);
    expect(host("Map").mapStyle).toBe(mapStyle);
  });

  test("answers a tap from a thumb-sized box", async () => {
    const onPressPlace = jest.fn();
    await mount({ onPressPlace });
    mapView.queryRenderedFeatures.mockResolvedValueOnce([pointFeature(CAFE, CAFE)]);
    await mapEvent("onPress", { point: [100, 200], lngLat: toLngLat(CAFE) });
    expect(mapView.queryRenderedFeatures).toHaveBeenCalledWith(
      [
        [78, 178],
        [122, 222],
      ],
      { layers: expect.arrayContaining(["places", "pins"]) },
    );
    expect(onPressPlace).toHaveBeenCalledWith(CAFE);
  });

  test("lets go of the camera for a gesture, but not for its own moves", async () => {
    const onUserMove = jest.fn();
    const { moveTo } = await mount({ onUserMove });
    for (const userInteraction of [false, true]) {
      for (const name of ["onRegionWillChange", "onRegionIsChanging", "onRegionDidChange"]) {
        await mapEvent(name, {
          center: [-123, 49],
          zoom: 16,
          bearing: 30,
          pitch: 55,
          userInteraction,
        });
      }
    }
    camera.setStop.mockClear();
    moveTo(25);
    await wait(2000);
    expect(camera.setStop).not.toHaveBeenCalled();
    expect(onUserMove).toHaveBeenCalledTimes(1);
    expect(host("Source puck").data.features).toEqual([
      pointFeature(fixOn(ROUTE, 25), { rotation: -30 }),
    ]);
  });

  test("stands still under a later view, and takes over again when that one goes", async () => {
    const { show, moveTo } = await mount();
    show({ active: false }, { camera: { kind: "free" } });
    await layOut();
    expect(screen.getAllByTestId("Camera")[1].props.initialViewState.center).toEqual(
      toLngLat(fixOn(ROUTE, 10)),
    );
    camera.setStop.mockClear();
    moveTo(25);
    await wait(2000);
    expect(camera.setStop).not.toHaveBeenCalled();
    show({ active: false });
    await wait(3000);
    expect(camera.setStop.mock.lastCall![0].center).toEqual(toLngLat(fixOn(ROUTE, 25)));
  });
});

describe("offline packs", () => {
  const { areas } = corridorOf(ROUTE, TILES, 0);

  async function finishPacks(count: number) {
    for (let done = 0; done < count; done++) {
      await settle();
      const active = native.packs.filter(({ state }) => state === "active");
      expect(active).toHaveLength(1);
      active[0].finish();
    }
    await settle();
  }

  test("download one at a time, nearest first, and carry on after a cold start", async () => {
    void createMapService().keepRouteTiles(ROUTE, TILES);
    await finishPacks(2);
    const finished = native.packs.slice(0, 2);
    const resumed = createMapService().keepRouteTiles(ROUTE, TILES);
    await finishPacks(areas.length - 2);
    await resumed;
    const mapStyle = "https://api.test/tiles/style.json?v=one";
    expect(native.packs.map(({ options }) => options)).toMatchObject(
      areas.map((area) => ({ ...area, mapStyle })),
    );
    expect(native.packs.slice(0, 2)).toEqual(finished);
  });

  test("are replaced for a new region version, and removed in mid-download at the trip's end", async () => {
    const service = createMapService();
    void service.keepRouteTiles(ROUTE, TILES);
    await finishPacks(2);
    void service.keepRouteTiles(ROUTE, {
      ...TILES,
      tiles: [TILES.tiles[0].replace("=one", "=two")],
    });
    await finishPacks(1);
    expect(native.packs.map(({ options }) => options.mapStyle.slice(-3))).toEqual(["two", "two"]);
    await service.releaseRouteTiles();
    expect(native.packs).toEqual([]);
  });

  test("never reject, even on a full disk", async () => {
    mapLibre.OfflineManager.createPack.mockRejectedValueOnce(new Error("Disk full"));
    await expect(createMapService().keepRouteTiles(ROUTE, TILES)).resolves.toBeUndefined();
  });
});
