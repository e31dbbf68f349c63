/**
 * The native side of @iternio/react-native-auto-play, written from its Swift and Kotlin sources.
 * It replaces react-native-nitro-modules, so the library's own JavaScript runs for real.
 */

function blankUnit() {
  return {
    map: null,
    buttons: [],
    /** The templates over the map. */
    stack: [],
    selector: null,
    trip: null,
    tripStarts: 0,
    maneuvers: [],
    estimates: null,
    alert: null,
  };
}

/** What the car is showing. */
export const unit = { connected: false, ...blankUnit() };

const templates = new Map();
let listeners = [];

function emit(event, value?) {
  listeners.forEach(([name, listener]) => name === event && listener(value));
}

export { emit as changeScene };

export function resetUnit() {
  Object.assign(unit, blankUnit(), { connected: false });
  listeners = [];
}

export function plugIn() {
  unit.connected = true;
  emit("didConnect");
}

/** Android also reports that navigation has stopped. */
export function unplug() {
  const { map, trip } = unit;
  Object.assign(unit, blankUnit(), { connected: false });
  if (trip && process.env.EXPO_OS === "android") map.onStopNavigation();
  emit("didDisconnect");
}

/** The car starts its session and closes the selector by itself. */
export function pressGo(index: number) {
  const { trips, onTripStarted } = unit.selector;
  const { id, routeChoices } = trips[index];
  objects.MapTemplate.startNavigation("", { id, routeChoice: routeChoices[0] });
  unit.selector = null;
  onTripStarted(id, routeChoices[0].id);
}

const keep = (config) => void templates.set(config.id, config);
const subscription = () => () => {};

const objects = {
  AutoPlay: {
    addListener(event, listener) {
      listeners.push([event, listener]);
      if (event === "didConnect" && unit.connected) listener();
      return () => {};
    },
    addListenerRenderState: (scene, listener) => objects.AutoPlay.addListener(scene, listener),
    addSafeAreaInsetsListener(_module, listener) {
      listener({ top: 44, right: 8, bottom: 6, left: 200 });
      return () => {};
    },
    isConnected: () => unit.connected,
    setRootTemplate: async () => {},
    pushTemplate: async (id) => void unit.stack.push(templates.get(id)),
    popToRootTemplate: async () => void (unit.stack = []),
    setTemplateHeaderActions: async (_id, buttons) => void (unit.buttons = buttons),
  },
  ListTemplate: { createListTemplate: keep },
  MessageTemplate: { createMessageTemplate: keep },
  MapTemplate: {
    createMapTemplate: (config) => void (unit.map = config),
    showTripSelector(_id, trips, selectedTripId, text, onTripSelected, onTripStarted, onBack) {
      unit.selector = { trips, selectedTripId, text, onTripSelected, onTripStarted, onBack };
    },
    hideTripSelector: () => void (unit.selector = null),
    startNavigation(_id, trip) {
      unit.trip = trip;
      unit.tripStarts++;
    },
    stopNavigation: () => void Object.assign(unit, { trip: null, maneuvers: [], estimates: null }),
    updateManeuvers: (_id, maneuvers) => void (unit.maneuvers = unit.trip ? maneuvers : []),
    updateTravelEstimates: (_id, steps) => void (unit.estimates = steps.at(-1).travelEstimates),
    showNavigationAlert: (_id, alert) => void (unit.alert = alert),
    dismissNavigationAlert(_id, alertId) {
      if (unit.alert?.id === alertId) unit.alert = null;
    },
  },
};

export const NitroModules = {
  createHybridObject: (name) => objects[name] ?? new Proxy({}, { get: () => subscription }),
};
