import type { SecretStore } from "@dictation/delivery";
import { del, get, set } from "idb-keyval";

export const secretStore: SecretStore = {
  read: async (key) => (await get<string>(key)) ?? null,
  write: (key, secret) => set(key, secret),
  remove: (key) => del(key),
};
