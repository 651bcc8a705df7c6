import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { pairReplySchema, SIGN_IN } from "@dictation/protocol";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { authorizationRequest, redeem, walkSignIn, type Tokens } from "../../testing/phoneSignIn";
import { call } from "../../testing/sampleUpload";
import { startTestOffice } from "../../testing/testOffice";
import { Visitor, type Visit } from "../../testing/visitor";

const office = await startTestOffice();
const { url, password } = office;
afterAll(() => office.stop());
afterEach(() => void vi.useRealTimers());

function asPhone(path: string, fields: Record<string, string>): Promise<Response> {
  const body = new URLSearchParams({ client_id: SIGN_IN.phone.clientId, ...fields });
  return office.fetch(url + path, { method: "POST", body });
}

async function refresh({ refresh_token }: Tokens): Promise<Tokens> {
  const response = await asPhone("/oidc/token", { grant_type: "refresh_token", refresh_token });
  return (await response.json()) as Tokens;
}

async function userOf({ access_token }: Tokens): Promise<string> {
  const response = await call(office, access_token, "POST /pair");
  return pairReplySchema.parse(await response.json()).profile.id;
}

async function submitSignIn(
  fields: Record<string, string>,
  request = authorizationRequest(url).url,
): Promise<Visit> {
  const visitor = new Visitor(office.fetch);
  return visitor.submit((await visitor.open(request)).url, fields);
}

test("the server's address is the issuer, and its endpoints are on that origin", async () => {
  const response = await office.fetch(`${url}/.well-known/openid-configuration`);
  expect(await response.json()).toMatchObject({
    issuer: url,
    authorization_endpoint: `${url}/oidc/auth`,
    token_endpoint: `${url}/oidc/token`,
    revocation_endpoint: `${url}/oidc/revoke`,
  });
});

test("a user name is accepted with capitals and spaces", async () => {
  expect(await userOf(await redeem(office, await office.authorize(" Lawyer ")))).toBe("lawyer");
});

test("the browser client is sent back to the app's own page", async () => {
  const { url: request, codeVerifier } = authorizationRequest(url);
  const { clientId, redirectPath } = SIGN_IN.browser;
  const redirectUri = url + redirectPath;
  request.searchParams.set("client_id", clientId);
  request.searchParams.set("redirect_uri", redirectUri);
  const outcome = await submitSignIn({ userName: "doctor", password }, request);
  expect(outcome.url.pathname).toBe(redirectPath);
  const code = outcome.url.searchParams.get("code")!;
  expect(await userOf(await redeem(office, { code, codeVerifier, clientId, redirectUri }))).toBe(
    "doctor",
  );
});

test.each([
  ["password", { userName: "lawyer", password: "guess" }],
  ["user name", { userName: '"><b>', password }],
])("a wrong %s shows the form again with the reason", async (_what, fields) => {
  const page = await (await submitSignIn(fields)).response.text();
  expect(page).toContain("The user name or the password is wrong.");
  expect(page).not.toContain("<b>");
});

test("Cancel returns to the app with access_denied", async () => {
  const outcome = await submitSignIn({ cancel: "" });
  expect(outcome.url.href).toContain(`${SIGN_IN.phone.redirectUri}?error=access_denied`);
});

test("a sign-in page that has expired says what to do", async () => {
  const response = await office.fetch(`${url}/oidc/sign-in/old`);
  expect(await response.text()).toContain("sign in again from the app");
});

test("a second user signs in from the same browser, and the first stays signed in", async () => {
  const visitor = new Visitor(office.fetch);
  const signIn = async (userName: string): Promise<Tokens> =>
    redeem(office, await walkSignIn(visitor, url, { userName, password }));
  const first = await signIn("lawyer");
  expect(await userOf(await signIn("doctor"))).toBe("doctor");
  expect(await userOf(await refresh(first))).toBe("lawyer");
});

test("a code works once, and only with its verifier", async () => {
  const authorization = await office.authorize("lawyer");
  const codeVerifier = "x".repeat(43);
  await expect(redeem(office, { ...authorization, codeVerifier })).rejects.toThrow("invalid_grant");
  await redeem(office, authorization);
  await expect(redeem(office, authorization)).rejects.toThrow("invalid_grant");
});

test("tokens survive a restart without being written to disk", async () => {
  const tokens = await redeem(office, await office.authorize("doctor"));
  await office.restart();
  expect(await userOf(tokens)).toBe("doctor");
  expect(await userOf(await refresh(tokens))).toBe("doctor");
  const folder = join(office.dataDir, "tokens");
  for (const name of await readdir(folder)) {
    expect(name + (await readFile(join(folder, name), "utf8"))).not.toContain(tokens.refresh_token);
  }
});

test("months later the access token is refused, and the refresh token works again and again", async () => {
  const tokens = await redeem(office, await office.authorize("lawyer"));
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 300 * 86_400_000 });
  expect((await call(office, tokens.access_token, "POST /pair")).status).toBe(401);
  expect((await refresh(tokens)).refresh_token).toBe(tokens.refresh_token);
  expect(await userOf(await refresh(tokens))).toBe("lawyer");
});

test("revoking a refresh token ends that sign-in and no other", async () => {
  const revoked = await redeem(office, await office.authorize("lawyer"));
  const other = await redeem(office, await office.authorize("lawyer"));
  await asPhone("/oidc/revoke", { token: revoked.refresh_token });
  expect(await refresh(revoked)).toMatchObject({ error: "invalid_grant" });
  expect((await call(office, revoked.access_token, "POST /pair")).status).toBe(401);
  expect(await userOf(await refresh(other))).toBe("lawyer");
});
