import { modeSchema } from "@dictation/audio";
import { qualitySchema } from "@dictation/delivery";
import { z } from "zod";
import { stored } from "./savedValue";

const settingsSchema = z.object({
  pushToTalk: z.boolean(),
  defaultMode: modeSchema,
  quality: qualitySchema,
  wifiOnly: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settings = stored<Settings>("settings", settingsSchema, {
  pushToTalk: false,
  defaultMode: "insert",
  quality: "standard",
  wifiOnly: false,
});
