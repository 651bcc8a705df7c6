import { modeSchema } from "@dictation/audio";
import { qualitySchema } from "@dictation/delivery";
import { z } from "zod";
import { savedValue, type SavedValue } from "./savedValue";

const settingsSchema = z.object({
  pushToTalk: z.boolean(),
  defaultMode: modeSchema,
  quality: qualitySchema,
  wifiOnly: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SavedSettings = SavedValue<Settings>;

export function savedSettings(): SavedSettings {
  return savedValue<Settings>("settings", settingsSchema, {
    pushToTalk: false,
    defaultMode: "insert",
    quality: "standard",
    wifiOnly: false,
  });
}
