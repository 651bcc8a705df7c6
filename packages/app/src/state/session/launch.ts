import { OfficeError } from "@dictation/delivery";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { observable } from "@legendapp/state";
import { claimStorage, disk } from "../../services/storage/files";
import { watchDeviceState } from "./deviceState";
import { currentAccount, link, refreshPairing, resumeLink } from "./link";
import { reportProblem } from "./problems";

export type LaunchStage = "due" | "loading" | "otherTab" | "ready" | "failed";
export const launch$ = observable<LaunchStage>("due");

/** Runs once. Android may mount the app again in the same process. */
export async function launch(): Promise<void> {
  if (launch$.peek() !== "due") return;
  launch$.set("loading");
  try {
    await claimStorage(() => launch$.set("otherTab"));
    watchDeviceState();
    await Promise.all([link.load(), disk.remove(SCRATCH_FOLDER)]);
    await resumeLink();
  } catch (error) {
    reportProblem(error);
    return launch$.set("failed");
  }
  launch$.set("ready");

  const account = currentAccount();
  if (!account) return;
  await refreshPairing(account).catch((error: unknown) => {
    // Without the office, the stored templates serve.
    if (!(error instanceof OfficeError)) reportProblem(error);
  });
}
