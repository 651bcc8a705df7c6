import { expect, test, vi } from "vitest";
import { pass, type ScriptedPhone, signedInPhone } from "../../testing/scriptedPhone";
import {
  addressOf,
  authorizationOf,
  delay,
  json,
  LOGIN_PAGE,
  NGINX_PAGE,
  silence,
  tokenOf,
} from "../../testing/scriptedWire";
import { Tokens } from "./tokens";

const HOUR = 3_600_000;
const REFUSED = { kind: "refused" };

function tokensSent({ wire }: ScriptedPhone): string[] {
  return wire.pair.mock.calls.map(([request]) => tokenOf(request));
}

function slowNextGrant({ wire }: ScriptedPhone): void {
  wire.token.mockImplementationOnce((request) => delay(1000).then(() => wire.grant(request)));
}

test("a token is refreshed shortly before it expires, once for all who need it", async () => {
  const phone = await signedInPhone();
  await pass(HOUR - 61_000);
  await phone.newApi().pair();
  await pass(1000);
  await Promise.all([phone.newApi().pair(), phone.newApi().pair()]);
  expect(tokensSent(phone)).toEqual(["lawyer-access-1", "lawyer-access-2", "lawyer-access-2"]);
});

test("a rotated refresh token replaces the old one, and outlives a restart", async () => {
  const phone = await signedInPhone();
  phone.wire.token.mockResolvedValueOnce(
    json(200, { access_token: "lawyer-b", refresh_token: "lawyer-rotated", expires_in: 3600 }),
  );
  await pass(HOUR);
  await phone.newApi().pair();
  await phone.kill();
  await pass(HOUR);
  await phone.newApi().pair();
  expect(phone.wire.token.mock.lastCall?.[0].body).toContain("refresh_token=lawyer-rotated");
});

test("a token that expired earlier than the phone thought is replaced, and signs nobody out", async () => {
  const phone = await signedInPhone();
  phone.wire.pair.mockResolvedValueOnce(json(401, {}));
  await phone.newApi().pair();
  expect(tokensSent(phone)).toEqual(["lawyer-access-1", "lawyer-access-2"]);
});

test.each([
  ["refused", json(400, { error: "invalid_grant" })],
  ["refused", json(401, {})],
  ["refused", json(403, {})],
  ["refused", json(400, { error: "unauthorized_client" })],
  ["refused", json(200, { error: "bad_refresh_token" })],
  ["unavailable", json(400, { error: "temporarily_unavailable" })],
  ["unavailable", json(400, { error: "server_error" })],
  ["unavailable", json(404, { error: "Not Found" })],
  ["unavailable", json(429, { error: "too_many_requests" })],
  ["unavailable", json(503, {})],
  ["unavailable", { status: 403, body: NGINX_PAGE }],
  ["unreachable", LOGIN_PAGE],
  ["unreachable", json(200, { access_token: "two\r\nlines" })],
])(
  "a refresh is %s when it is answered with %j, and the secret store is unchanged",
  async (kind, reply) => {
    const phone = await signedInPhone();
    const secrets = new Map(phone.secretStore.secrets);
    await pass(HOUR);
    phone.wire.token.mockResolvedValueOnce(reply);
    await expect(phone.newApi().pair()).rejects.toMatchObject({ kind });
    expect(phone.secretStore.secrets).toEqual(secrets);
  },
);

test("a refresh that times out is tried again by the next request", async () => {
  const phone = await signedInPhone();
  await pass(HOUR);
  phone.wire.token.mockImplementationOnce(silence);
  await Promise.all([
    expect(phone.newApi().pair()).rejects.toMatchObject({ kind: "unreachable" }),
    pass(30_000),
  ]);
  expect((await phone.newApi().pair()).profile.authorCode).toBe("lawyer");
});

test("a refresh in flight brings no token back after a sign-out", async () => {
  const phone = await signedInPhone();
  await pass(HOUR);
  slowNextGrant(phone);
  const pairing = phone.newApi().pair();
  await pass(500);
  await phone.tokens.end();
  await Promise.all([expect(pairing).rejects.toMatchObject(REFUSED), pass(500)]);
  expect(phone.secretStore.secrets.size).toBe(0);
  await expect(phone.newApi().pair()).rejects.toMatchObject(REFUSED);
  expect(tokensSent(phone)).toEqual([]);
});

test("a refresh in flight does not overwrite the next user's tokens", async () => {
  const phone = await signedInPhone();
  await pass(HOUR);
  slowNextGrant(phone);
  const pairing = phone.newApi().pair();
  await pass(500);
  await phone.signIn("doctor");
  await Promise.all([expect(pairing).rejects.toMatchObject(REFUSED), pass(500)]);
  expect([...phone.secretStore.secrets.values()].join()).not.toContain("lawyer");
  expect((await phone.newApi().pair()).profile.authorCode).toBe("doctor");
});

test("a sign-in that is cancelled in flight stores nothing", async () => {
  const phone = await signedInPhone();
  await phone.tokens.end();
  phone.wire.token.mockImplementationOnce(silence);
  const request = new AbortController();
  const signIn = Tokens.redeem(phone.tokensOptions(), authorizationOf("doctor"), request.signal);
  request.abort();
  await expect(signIn).rejects.toBe(request.signal.reason);
  expect(phone.secretStore.secrets.size).toBe(0);
});

test.each(["3600", 0, "", null, "never"])(
  "a token with expires_in %j is used",
  async (expires_in) => {
    const phone = await signedInPhone();
    phone.wire.token.mockResolvedValueOnce(
      json(200, { access_token: "doctor-a", refresh_token: false, expires_in }),
    );
    await phone.signIn("doctor");
    await phone.newApi().pair();
    expect(tokensSent(phone)).toEqual(["doctor-a"]);
  },
);

test("a sign-in that a newer app stored is left as it is, and signs nobody out", async () => {
  const phone = await signedInPhone();
  await phone.secretStore.write("office.sign-in", '{"version":2}');
  const id = await phone.send();
  expect(phone.progress[id]).toMatchObject({ message: expect.stringMatching(/newer version/) });
  expect(phone.onRefused).not.toHaveBeenCalled();
});

test("one user's client never uses the next user's token", async () => {
  const phone = await signedInPhone();
  const lawyersApi = phone.newApi();
  await phone.signIn("doctor");
  await expect(lawyersApi.pair()).rejects.toMatchObject(REFUSED);
  expect(tokensSent(phone)).toEqual([]);
});

test("no token goes to an office that did not issue it", async () => {
  const phone = await signedInPhone();
  const other = addressOf("https://other.test");
  await pass(HOUR);
  phone.wire.fetch.mockClear();
  await expect(phone.newApi(new Tokens(phone.tokensOptions(other))).pair()).rejects.toMatchObject(
    REFUSED,
  );
  expect(phone.wire.fetch).not.toHaveBeenCalled();
});

test("a kill at any write of a new sign-in sends its token to no former office", async () => {
  const phone = await signedInPhone();
  const { secretStore } = phone;
  const write = secretStore.write.bind(secretStore);
  const leftovers: (typeof secretStore)[] = [];
  vi.spyOn(secretStore, "write").mockImplementation(async (key, secret) => {
    await write(key, secret);
    leftovers.push(secretStore.snapshot());
  });
  await Tokens.redeem(
    phone.tokensOptions(addressOf("https://other.test")),
    authorizationOf("doctor"),
  );
  expect(leftovers).toHaveLength(3);
  for (const leftover of leftovers) {
    phone.secretStore = leftover;
    await expect(phone.newApi(new Tokens(phone.tokensOptions())).pair()).rejects.toMatchObject(
      REFUSED,
    );
  }
});

test("a sign-in that the provider refuses shows the provider's description", async () => {
  const phone = await signedInPhone();
  phone.wire.token.mockResolvedValueOnce(
    json(400, { error: "invalid_client", error_description: "Unknown client" }),
  );
  await expect(phone.signIn("doctor")).rejects.toThrow(/refused this sign-in\. Unknown client\.$/);
});
