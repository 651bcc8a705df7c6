import { startTestOffice } from "@dictation/office/testing/testOffice";
import { expect, onTestFinished, test, vi } from "vitest";
import { addressOf, json, LOGIN_PAGE } from "../../testing/scriptedWire";
import { systemClock } from "../clock";
import { discoverOffice } from "./discovery";
import type { Fetch } from "./exchange";
import type { Reply } from "./reply";

const HOST = "https://office.test";
const discover = (url: string, fetch: Fetch) => discoverOffice(url, { fetch, clock: systemClock });

function configuration(issuer: string, changes = {}): Reply {
  return json(200, {
    issuer,
    authorization_endpoint: `${issuer}/auth`,
    token_endpoint: `${issuer}/token`,
    ...changes,
  });
}

function serving(byBase: Record<string, Reply>): Fetch {
  return async function (this: unknown, url) {
    if (this !== undefined) throw new TypeError("Illegal invocation");
    const { status, body } =
      byBase[url.replace("/.well-known/openid-configuration", "")] ?? json(404, {});
    return new Response(body, { status });
  };
}

test("a pasted page leads to the nearest office above it", async () => {
  const fetch = serving({
    [HOST]: configuration(HOST),
    [`${HOST}/north`]: configuration(`${HOST}/north`),
  });
  expect(await discover(`${HOST}/north/desk/7`, fetch)).toEqual(addressOf(`${HOST}/north`));
  expect(await discover(`${HOST}/desk`, fetch)).toEqual(addressOf(HOST));
});

test.each([LOGIN_PAGE, { status: 302, body: "" }, configuration(HOST)])(
  "a page that answers %j is walked past",
  async (reply) => {
    const fetch = serving({
      [HOST]: configuration(HOST, {
        issuer: "https://Office.test:443/",
        revocation_endpoint: "https://elsewhere.test/revoke",
      }),
      [`${HOST}/desk`]: reply,
    });
    expect(await discover(`${HOST}/desk`, fetch)).toEqual(addressOf(HOST));
  },
);

test("an office that is down is not mistaken for the one above it", async () => {
  const fetch = serving({ [HOST]: configuration(HOST), [`${HOST}/north`]: json(503, {}) });
  await expect(discover(`${HOST}/north`, fetch)).rejects.toThrow(/busy or down/);
});

test.each([
  { issuer: "https://elsewhere.test" },
  { token_endpoint: "https://elsewhere.test/token" },
  { token_endpoint: "https://office.test@elsewhere.test/token" },
  { token_endpoint: "https://office.test:8443/token" },
  { token_endpoint: "/token" },
  { authorization_endpoint: "http://office.test/auth" },
])("a server that names %j is not linked", async (changes) => {
  const fetch = serving({ [HOST]: configuration(HOST, changes) });
  await expect(discover(HOST, fetch)).rejects.toThrow(/different address/);
});

test("a web site that is no office is unreachable", async () => {
  await expect(discover(HOST, serving({ [HOST]: LOGIN_PAGE }))).rejects.toThrow(
    /^Server unreachable/,
  );
});

test("a plain http address is never asked", async () => {
  const fetch = vi.fn(serving({}));
  await expect(discover("http://office.test", fetch)).rejects.toThrow(/not encrypted/);
  expect(fetch).not.toHaveBeenCalled();
});

test("an office whose certificate is not trusted is unreachable", async () => {
  const office = await startTestOffice();
  onTestFinished(office.stop);
  await expect(discover(office.url, fetch)).rejects.toThrow(/^Server unreachable.*certificate/);
});
