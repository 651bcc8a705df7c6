import type { Cue } from "@dictation/audio";
import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from "expo-haptics";

export function playCue(cue: Cue): void {
  if (cue === "warning") void notificationAsync(NotificationFeedbackType.Error);
  else void impactAsync(cue === "started" ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light);
}
