import { OfficeError } from "@dictation/delivery";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { observable } from "@legendapp/state";
import { claimStorage, disk } from "../../services/storage/files";
import { watchDeviceState } from "./deviceState";
import { currentAccount, link, linkProblem$, refreshPairing, resumeLink } from "./link";
import { reportProblem } from "./problems";

const LINK_LOST =
  "The link to your office could not be read. Link again. Your dictations are kept.";

export type LaunchStage = "due" | "loading" | "otherTab" | "ready" | "needsNewerApp" | "failed";
export const launch$ = observable<LaunchStage>("due");

/** Runs once. Android may mount the app again in the same process. */
export async function launch(): Promise<void> {
  if (launch$.peek() !== "due") return;
  launch$.set("loading");
  try {
    await claimStorage(() => launch$.set("otherTab"));
    watchDeviceState();
    const [found] = await Promise.all([link.load(), disk.remove(SCRATCH_FOLDER)]);
    if (found === "newer") return launch$.set("needsNewerApp");
    if (found === "torn") linkProblem$.set(LINK_LOST);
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
