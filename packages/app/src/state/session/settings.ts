import { modeSchema } from "@dictation/audio";
import { qualitySchema } from "@dictation/delivery";
import { z } from "zod";
import { keyValues } from "../../services/storage/keyValues";
import { reportProblem } from "./problems";
import { savedValue, type SavedValue } from "./savedValue";

const settingsSchema = z.object({
  pushToTalk: z.boolean(),
  defaultMode: modeSchema,
  quality: qualitySchema,
  wifiOnly: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SavedSettings = SavedValue<Settings>;

const DEFAULTS: Settings = {
  pushToTalk: false,
  defaultMode: "insert",
  quality: "standard",
  wifiOnly: false,
};
/** Where version 0.1 kept one set for the whole device. */
const DEVICE_KEY = "settings";
const NOTICES = {
  torn: "Your settings could not be read, so the standard ones apply. Check them in Settings.",
  newer:
    "A newer version of the app saved your settings. The standard ones apply until you update it.",
};

/** One account's settings. The device's go to the first account that has none of its own. */
export async function openSettings(accountRoot: string): Promise<SavedSettings> {
  const own = savedValue(`${accountRoot}/settings`, settingsSchema, DEFAULTS);
  let found = await own.load();
  if (found === "none") {
    const ofDevice = savedValue(DEVICE_KEY, settingsSchema, DEFAULTS);
    found = await ofDevice.load();
    if (found === "whole") {
      const [move] = await Promise.allSettled([own.change(ofDevice.get())]);
      // On a full disk they serve where they are.
      if (move.status === "rejected") return ofDevice;
      await Promise.allSettled([keyValues.multiRemove([DEVICE_KEY])]);
    }
  }
  if (found === "torn" || found === "newer") reportProblem(NOTICES[found]);
  return own;
}
