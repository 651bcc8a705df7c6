import { minutesAndSeconds } from "@dictation/protocol";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

/** `m:ss.t` */
export function counterTime(samples: number, sampleRate: number): string {
  const tenths = Math.floor((samples * 10) / sampleRate);
  return `${minutesAndSeconds(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** "4.2 s", or from a minute on "8:12". It rounds down, as the counter does. */
export function spanText(samples: number, sampleRate: number): string {
  const tenths = Math.max(1, Math.floor((samples * 10) / sampleRate));
  return tenths < 600
    ? `${(tenths / 10).toFixed(1)} s`
    : minutesAndSeconds(Math.floor(tenths / 10));
}

export function dateAndTime(timestamp: string): string {
  return format(timestamp, "d MMM yyyy, HH:mm");
}

export function dayAndTime(timestamp: string, now: Date): string {
  const day = ["Today", "Yesterday"][differenceInCalendarDays(now, timestamp)];
  return day ? `${day} ${format(timestamp, "HH:mm")}` : dateAndTime(timestamp);
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function officeName(serverUrl: string): string {
  return serverUrl.replace("https://", "");
}
