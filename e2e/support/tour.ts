import { cameraPhoto, choosePhotos } from "./photos";

/** Walks through every screen in its main states, and stops at each for `look`. */
export async function tour(author, look) {
  const { page, context, office } = author.device;
  await author.button("Continue").waitFor();
  await look("link");
  await author.tap("Continue");
  await author.button("Sign in").waitFor();
  await look("sign-in");
  await author.signIn();
  await author.button("New dictation").waitFor();
  await look("drafts-empty");
  await author.tap("New dictation");
  await author.button(/^Letter/).waitFor();
  await look("templates");
  await author.tap(/^Letter/);
  await author.button("Record").waitFor();
  await look("recorder-empty");

  await author.speak(6);
  await author.tap("Rewind 5 seconds");
  await author.choose("Overwrite");
  await author.tap("Record");
  await author.until("cursor", 3);
  await look("recorder-overwriting");
  await author.tap("Pause");
  await author.untilIdle();
  await author.choose("Insert");
  await page.getByRole("switch", { name: "Priority" }).click();

  await author.tap("Details");
  await author.field("Title").fill("Reply to the insurer about the Okonkwo-Lindqvist claim");
  await author
    .field("Work instruction")
    .fill("Two copies, please, and a short cover note for the client.");
  await look("details");
  await author.tap("Scan barcode");
  await author.button(/Use this code$/).waitFor();
  await look("scanner");
  await author.tap(/Use this code$/);
  await choosePhotos(author, Array(2).fill(await cameraPhoto(page, 80, 60)));
  await author.button("Photo 2").waitFor();
  await author.field("Vocabulary").scrollIntoViewIfNeeded();
  await look("details-photos");
  await author.tap("Photo 2");
  await author.button("Delete").waitFor();
  await look("photo");
  await author.tap("Back");
  await author.button("Photo 2").waitFor();

  await author.tap("Back");
  await author.goTo(2);
  await author.tap("Mark start");
  await author.goTo(4);
  await author.tap("Mark end");
  await author.button("Cut").waitFor();
  await look("recorder-marked");
  await author.tap("Back");
  await author.button(/^Reply/).waitFor();
  await look("drafts");
  await author.tap(/^Reply/, "More", "Delete recording");
  await author.button("Cancel").waitFor();
  await look("confirm");
  await author.confirm("Cancel");
  await author.tap("Send");
  await author.button("Send now").waitFor();
  await look("send");
  await author.tap("Back");
  await office.setState(
    (await author.send()).serverId,
    "done",
    "Dear Sirs, we refer to your letter of 4 January.",
  );
  await author.tap("Refresh");
  await author.button(/Done/).waitFor();

  await context.setOffline(true);
  await author.beginDictation("Pleading");
  await author.speak(1.5);
  await author.tap("Send", "Send now");
  await author.button(/Waiting for network/).waitFor();
  await look("sent");
  await author.tap(/^Reply/);
  await author.button("Copy").waitFor();
  await look("sent-detail");
  await author.tap("Back");
  await author.tab("Memos");
  await author.speak(1.5);
  await author.tap("Send memo");
  await author.button(/^Memo/).waitFor();
  await page.getByTestId("duration").filter({ hasText: "0:00.0" }).waitFor();
  await look("memos");
  await author.tab("Settings");
  await author.button("Sync now").waitFor();
  await look("settings");
}
