import { Platform } from "react-native";
import { newId } from "./ids";
import { nativeModule } from "./nativeModule";

/** iOS suspends the app as its last task ends, so a job that follows must have begun by then. */
const OVERLAP_MS = 1000;

/** Lets the job run on for about 30 s after the phone is locked or the app is left. */
export async function withBackgroundTime<Result>(job: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== "ios") return job();
  const name = newId();
  void nativeModule().beginBackgroundTask(name);
  try {
    return await job();
  } finally {
    setTimeout(() => void nativeModule().endBackgroundTask(name), OVERLAP_MS);
  }
}
