/**
 * Stand-ins for MapLibre React Native and for the Expo modules that unpack its files, written from
 * their Kotlin and Objective-C sources. They show what the app asks for, not what a phone draws.
 */
import { createElement, useImperativeHandle } from "react";

function freshNative() {
  return {
    files: new Map<string, string | Uint8Array>(),
    packs: [] as ReturnType<typeof createPack>[],
  };
}

export const native = freshNative();
export const camera = { setStop: jest.fn(async (_stop) => {}) };
export const mapView = {
  queryRenderedFeatures: jest.fn(async () => [] as object[]),
  createStaticMapImage: jest.fn(async () => "data:image/png;base64,AAAA"),
};

export function resetNative() {
  Object.assign(native, freshNative());
  jest.clearAllMocks();
}

function createPack(options, onProgress) {
  const pack = {
    id: crypto.randomUUID(),
    options,
    metadata: options.metadata,
    state: "active",
    status: async () => ({ state: pack.state }),
    finish() {
      pack.state = "complete";
      onProgress(pack, { state: pack.state });
    },
  };
  return pack;
}

function hostView(name: string, handle = {}) {
  return function HostView({ ref, ...props }) {
    useImperativeHandle(ref, () => handle, []);
    return createElement(name, { ...props, testID: [name, props.id].join(" ").trim() });
  };
}

export const mapLibre = {
  Map: hostView("Map", mapView),
  Camera: hostView("Camera", camera),
  GeoJSONSource: hostView("Source"),
  Layer: hostView("Layer"),
  LogManager: { onLog: jest.fn() },
  OfflineManager: {
    getPacks: async () => [...native.packs],
    createPack: jest.fn(async (options, onProgress) => {
      native.packs.push(createPack(options, onProgress));
      return native.packs.at(-1);
    }),
    deletePack: async (id) => void (native.packs = native.packs.filter((pack) => pack.id !== id)),
    removeListener() {},
  },
};

/** As in an Android release: a picture's `localUri` is a resource's name, which is no file. */
export class Asset {
  constructor(fields) {
    Object.assign(this, fields);
  }
  static fromModule(uri: string) {
    return new Asset({ uri, hash: uri, localUri: uri.endsWith("png") ? uri : null });
  }
  async downloadAsync() {
    if (this.localUri) return this;
    this.localUri = `file:///cache/ExponentAsset-${this.hash}`;
    native.files.set(this.localUri, Buffer.from(`<${this.uri}>`));
    return this;
  }
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    this.name = this.uri.split("/").at(-1);
  }
  get exists() {
    return native.files.has(this.uri);
  }
  inside = () => [...native.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  list = () =>
    this.inside().map((uri) => new Entry(this, uri.slice(this.uri.length).split("/")[1]));
  create = () => {};
  delete = () => this.inside().forEach((uri) => native.files.delete(uri));
  write = (content) => native.files.set(this.uri, content);
  bytes = async () => native.files.get(this.uri) ?? Promise.reject(new Error("No such file"));
  rename(name: string) {
    native.files.set(this.uri.replace(/[^/]*$/, name), native.files.get(this.uri)!);
    native.files.delete(this.uri);
  }
}

export const fileSystem = { File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
