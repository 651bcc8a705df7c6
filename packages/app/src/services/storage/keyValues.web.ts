import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { KeyValues } from "./contracts";

const store = createStore("records", "records");

/**
 * async-storage would use localStorage, which reaches the disk late: after a crash, a dictation
 * that was sent would be a draft again.
 */
export const keyValues: KeyValues = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  multiRemove: (names) => delMany(names, store),
};
