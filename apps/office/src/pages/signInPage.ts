import { html } from "hono/html";
import { page, type Html } from "./layout";

interface SignInPageProps {
  heading: string;
  cancellable?: boolean;
  userName?: string;
  error?: string;
  /** The fields of another form, which are posted again with the password. */
  kept?: Record<string, unknown>;
}

/** Serves both the app's sign-in and the desk's. The form posts to the address that showed it. */
export function signInPage({
  heading,
  cancellable,
  userName,
  error,
  kept = {},
}: SignInPageProps): Html {
  return page(
    `Sign in · ${heading}`,
    html`<form class="card narrow" method="post">
      <h1>${heading}</h1>
      ${Object.entries(kept).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
      <label for="userName">User name</label>
      <input
        id="userName"
        name="userName"
        value="${userName}"
        autocomplete="username"
        autocapitalize="none"
        autocorrect="off"
        spellcheck="false"
        required
        autofocus
      />
      <label for="password">Password</label>
      <input
        id="password"
        name="password"
        type="password"
        autocomplete="current-password"
        required
      />
      ${error && html`<p class="error" role="alert">${error}</p>`}
      <div class="actions">
        <button class="main">Sign in</button>
        ${cancellable && html`<button name="cancel" formnovalidate>Cancel</button>`}
      </div>
    </form>`,
  );
}
