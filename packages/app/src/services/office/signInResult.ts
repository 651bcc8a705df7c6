import type { AuthSessionResult } from "expo-auth-session";

/** The code that the sign-in page handed back. Without one, it throws the page's own reason. */
export function codeOf(result: AuthSessionResult): string {
  if (!("params" in result)) throw new Error("Sign-in was cancelled.");
  const { code, error, error_description: description } = result.params;
  if (result.type === "success" && code) return code;
  // An answer with another request's `state` may come from anyone, so its words are not shown.
  if (!error || result.error?.code !== error)
    throw new Error("Sign-in failed. Try again, or ask your office.");
  throw new Error(
    description?.trim() || `Your office's sign-in page answered "${error}". Ask your office why.`,
  );
}
