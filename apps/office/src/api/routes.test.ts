import { pairReplySchema } from "@dictation/protocol";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { call, deliver, outcomeOf, sampleUpload } from "../../testing/sampleUpload";
import { startTestOffice } from "../../testing/testOffice";

const office = await startTestOffice();
afterAll(() => office.stop());

async function as(userName: string, request: Parameters<typeof call>[2]): Promise<object> {
  return outcomeOf(call(office, await office.accessToken(userName), request));
}

test.each(["lawyer", "doctor"])(
  "the %s has a Letter with a recipient and a Note without",
  async (userName) => {
    const { profile, templates, codecs } = pairReplySchema.parse(await as(userName, "POST /pair"));
    expect(templates.slice(0, 2)).toMatchObject([
      { name: "Letter", defaultRecipientId: profile.recipients[0]!.id },
      { name: "Note", defaultRecipientId: null },
    ]);
    expect(codecs).toEqual(["aac", "opus"]);
  },
);

test.each(["POST /pair", "POST /dictations", "GET /dictations/any"] as const)(
  "%s needs a valid token",
  async (request) => {
    expect(await outcomeOf(call(office, "made-up", request))).toMatchObject({
      status: 401,
      error: "invalid_token",
    });
  },
);

test("an account that is no author has no profile", async () => {
  expect(await as("secretary", "POST /pair")).toMatchObject({
    status: 404,
    error: "profile_not_found",
  });
});

test("a server below version 8 is too old to pair, and 8.6.100 is not", async () => {
  onTestFinished(() => office.restart({ version: undefined }));
  await office.restart({ version: "7.9.900" });
  expect(await as("lawyer", "POST /pair")).toMatchObject({ status: 422, error: "server_too_old" });
  await office.restart({ version: "8.6.100" });
  expect(await as("lawyer", "POST /pair")).toMatchObject({ profile: { serverVersion: "8.6.100" } });
});

test("the status follows the office's work, and survives a restart", async () => {
  const serverId = await deliver(office, await sampleUpload());
  await office.setState(serverId, "in_progress");
  await office.setState(serverId, "done", "Dear Ms Müller");
  await office.restart();
  expect(await as("lawyer", `GET /dictations/${serverId}`)).toMatchObject({
    serverId,
    state: "done",
    events: [{ state: "sent" }, { state: "in_progress" }, { state: "done" }],
    recognizedText: "Dear Ms Müller",
  });
});

test("another author's dictation looks like one that does not exist", async () => {
  const serverId = await deliver(office, await sampleUpload());
  const unknown = await as("doctor", "GET /dictations/none");
  expect(unknown).toMatchObject({ status: 404, error: "dictation_not_found" });
  expect(await as("doctor", `GET /dictations/${serverId}`)).toEqual(unknown);
  expect(await as("lawyer", `GET /dictations/x%2F..%2F${serverId}`)).toEqual(unknown);
});
