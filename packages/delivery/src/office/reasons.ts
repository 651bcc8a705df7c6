/** Tells the author why a request failed: what happened, and then the server's own words. */

import { errorCodeOf, isGatewayBlock, type Reply, wordsOf } from "./reply";

const BY_ERROR_CODE = new Map([
  ["profilenotfound", "Profile not found. Ask your office to set this account up as an author."],
  ["servertooold", "Server too old. Ask your office to update its dictation server."],
]);

const DOWN_BEHIND_GATEWAY = "The office's server does not answer its gateway.";
const BY_STATUS: Record<number, string> = {
  401: "The office did not accept your sign-in for this dictation.",
  403: "The office refused this dictation.",
  408: "The office's server stopped waiting for this phone.",
  413: "This dictation is too large for the office's server. Ask your office to raise its limit, or send it shorter or with fewer photos.",
  429: "The office's server is getting too many requests.",
  502: DOWN_BEHIND_GATEWAY,
  503: "The office's server is busy or down for maintenance.",
  504: DOWN_BEHIND_GATEWAY,
};

export function reasonOf(reply: Reply): string {
  return (
    BY_ERROR_CODE.get(errorCodeOf(reply)) ||
    `${eventOf(reply)} ${wordsOf(reply)}`.trim() ||
    `The office turned this down without a reason (HTTP ${reply.status}). Ask your office why.`
  );
}

export function refusalReasonOf(reply: Reply): string {
  return `Your office no longer accepts this sign-in. ${wordsOf(reply)}`.trim();
}

function eventOf(reply: Reply): string {
  const { status } = reply;
  if (isGatewayBlock(reply))
    return "The office's gateway blocks access. You may need the office's network or its VPN.";
  return (
    BY_STATUS[status] ?? (status >= 500 ? `The office's server has a fault (HTTP ${status}).` : "")
  );
}
