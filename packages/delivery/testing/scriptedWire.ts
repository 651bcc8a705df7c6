/** A network whose every answer a test can replace. Left alone, it answers as a healthy office. */

import { vi } from "vitest";
import type { Authorization, Fetch, FileRequest, OfficeAddress } from "../src";
import type { Reply } from "../src/office/reply";
import { pairingFor } from "./samples";

export function addressOf(serverUrl: string): OfficeAddress {
  return {
    serverUrl,
    authorizationEndpoint: `${serverUrl}/auth`,
    tokenEndpoint: `${serverUrl}/token`,
  };
}

export const OFFICE = addressOf("https://office.test");
export const LOGIN_PAGE: Reply = { status: 200, body: "<html>Accept our Wi-Fi terms</html>" };
export const NGINX_PAGE = "<html>\r\n<body><center>nginx</center></body>\r\n</html>";

/** The scripted office takes a code for the user's name, and begins each token with it. */
export function authorizationOf(userName: string): Authorization {
  return { code: userName, codeVerifier: "verifier", clientId: "phone", redirectUri: "app://in" };
}

export function json(status: number, body: unknown): Reply {
  return { status, body: JSON.stringify(body) };
}

/** Never answers. */
export function silence({ signal }: { signal?: AbortSignal | null }): Promise<never> {
  return new Promise((_, reject) =>
    signal?.addEventListener("abort", () => reject(new Error("Cancelled"))),
  );
}

export function delay(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

export class ScriptedWire {
  private grants = 0;

  readonly grant = async ({ body }: RequestInit): Promise<Reply> => {
    const form = new URLSearchParams(body as string);
    const [userName] = (form.get("code") ?? form.get("refresh_token") ?? "").split("-");
    this.grants += 1;
    return json(200, {
      access_token: `${userName}-access-${this.grants}`,
      refresh_token: form.has("code") ? `${userName}-refresh` : undefined,
      expires_in: 3600,
    });
  };

  readonly token = vi.fn(this.grant);

  readonly pair = vi.fn(async (request: RequestInit): Promise<Reply> => {
    const [userName = ""] = tokenOf(request).split("-");
    return json(200, pairingFor(userName));
  });

  readonly status = vi.fn(async (_request: RequestInit): Promise<Reply> => json(404, {}));

  readonly fetch = vi.fn<Fetch>(async (url, request) => {
    const route = { "/token": this.token, "/pair": this.pair }[new URL(url).pathname];
    const { status, body, retryAfter } = await (route ?? this.status)(request);
    return new Response(body, { status, headers: retryAfter ? { "Retry-After": retryAfter } : {} });
  });
}

export function tokenOf({ headers }: RequestInit | FileRequest): string {
  return new Headers(headers).get("Authorization")?.replace("Bearer ", "") ?? "";
}
