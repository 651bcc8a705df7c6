import { expect, test, vi } from "vitest";
import { pass, type ScriptedPhone, signedInPhone } from "../../testing/scriptedPhone";
import {
  addressOf,
  authorizationOf,
  delay,
  json,
  LOGIN_PAGE,
  OFFICE,
  silence,
  tokenOf,
} from "../../testing/scriptedWire";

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
  ["unreachable", json(400, { error: "temporarily_unavailable" })],
  ["unreachable", json(503, {})],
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
  await phone.newTokens().forget();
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
  await phone.newTokens().redeem(authorizationOf("doctor"));
  await Promise.all([expect(pairing).rejects.toMatchObject(REFUSED), pass(500)]);
  expect([...phone.secretStore.secrets.values()].join()).not.toContain("lawyer");
  expect((await phone.newApi().pair()).profile.authorCode).toBe("doctor");
});

test("a sign-in that is still in flight at a sign-out stores nothing", async () => {
  const phone = await signedInPhone();
  slowNextGrant(phone);
  const signIn = phone.newTokens().redeem(authorizationOf("doctor"));
  await phone.newTokens().forget();
  await Promise.all([expect(signIn).rejects.toMatchObject(REFUSED), pass(1000)]);
  expect(phone.secretStore.secrets.size).toBe(0);
});

test("one user's client never uses the next user's token", async () => {
  const phone = await signedInPhone();
  const tokens = phone.newTokens();
  const lawyersApi = phone.newApi(OFFICE, tokens);
  await tokens.redeem(authorizationOf("doctor"));
  await expect(lawyersApi.pair()).rejects.toMatchObject(REFUSED);
  expect(tokensSent(phone)).toEqual([]);
});

test("no token goes to an office that did not issue it", async () => {
  const phone = await signedInPhone();
  const other = addressOf("https://other.test");
  await pass(HOUR);
  phone.wire.fetch.mockClear();
  for (const api of [
    phone.newApi(other),
    phone.newApi(other, phone.newTokens()),
    phone.newApi(OFFICE, phone.newTokens(other)),
  ]) {
    await expect(api.pair()).rejects.toMatchObject(REFUSED);
  }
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
  await phone.newTokens(addressOf("https://other.test")).redeem(authorizationOf("doctor"));
  expect(leftovers).toHaveLength(3);
  for (const leftover of leftovers) {
    phone.secretStore = leftover;
    await expect(phone.newApi().pair()).rejects.toMatchObject(REFUSED);
  }
});

test("a failed sign-in leaves the present one alone", async () => {
  const phone = await signedInPhone();
  const api = phone.newApi();
  phone.wire.token.mockResolvedValueOnce(json(400, { error: "invalid_grant" }));
  await expect(phone.newTokens().redeem(authorizationOf("doctor"))).rejects.toMatchObject(REFUSED);
  expect((await api.pair()).profile.authorCode).toBe("lawyer");
});
