/** Just enough of a browser for the office's pages: cookies, redirects and forms. */
export interface Visit {
  /** Where the visit ended. A redirect that leaves the origin is named here, and not followed. */
  url: URL;
  response: Response;
}

export class Visitor {
  readonly #fetch: typeof fetch;
  readonly #cookies = new Map<string, string>();

  constructor(trustingFetch: typeof fetch) {
    this.#fetch = trustingFetch;
  }

  async open(address: string | URL, init: RequestInit = {}): Promise<Visit> {
    const url = new URL(address);
    const headers = new Headers(init.headers);
    headers.set("Cookie", [...this.#cookies.values()].join("; "));
    const response = await this.#fetch(url, { ...init, headers, redirect: "manual" });
    for (const cookie of response.headers.getSetCookie()) {
      const [pair = "", name = ""] = /^([^=]+)=[^;]*/.exec(cookie) ?? [];
      this.#cookies.set(name, pair);
    }
    const location = response.headers.get("Location");
    if (!location) return { url, response };
    await response.arrayBuffer();
    const next = new URL(location, url);
    return next.origin === url.origin ? this.open(next) : { url: next, response };
  }

  submit(address: string | URL, fields: Record<string, string>): Promise<Visit> {
    return this.open(address, {
      method: "POST",
      headers: { Origin: new URL(address).origin },
      body: new URLSearchParams(fields),
    });
  }
}
