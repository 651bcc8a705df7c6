import type { SecretStore } from "@dictation/delivery";
import * as SecureStore from "expo-secure-store";
import { fileAt, writableFileAt } from "./dataFolder";

/** Readable by an upload that starts as the phone locks, and never restored to another phone. */
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * Holds an empty file for each key that this installation wrote. The iOS keychain outlives the app,
 * and whoever installs it next must not find the last author signed in.
 */
const OWN_KEYS_FOLDER = "vault-keys";

export const secretStore: SecretStore = {
  async read(key: string): Promise<string | null> {
    const isOwn = fileAt(`${OWN_KEYS_FOLDER}/${key}`).exists;
    return isOwn ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },

  async write(key: string, secret: string): Promise<void> {
    await SecureStore.setItemAsync(key, secret, OPTIONS);
    await writableFileAt(`${OWN_KEYS_FOLDER}/${key}`).write("");
  },

  remove(key: string): Promise<void> {
    return SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
