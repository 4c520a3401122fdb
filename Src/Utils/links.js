const APP_SCHEME_PREFIX = "nods://";

const INVITE_PATH_PATTERN = /\/invite\/([\w-]{22})(?![\w-])/;
const GIVE_PATH_PATTERN = /\/give\/([\w-]+)\/([\w-]+)/;
const BARE_TOKEN_PATTERN = /^[\w-]{22}$/;

/**
 * @typedef {{ type: "invite", token: string }
 *   | { type: "give", groupId: string, userId: string }} Link
 */

/** @returns {Link | null} The link whose path `url` contains, whatever its scheme and host. */
export function parseLink(url) {
  const inviteMatch = url.match(INVITE_PATH_PATTERN);
  if (inviteMatch) return { type: "invite", token: inviteMatch[1] };

  const giveMatch = url.match(GIVE_PATH_PATTERN);
  return giveMatch && { type: "give", groupId: giveMatch[1], userId: giveMatch[2] };
}

/** @returns {Link | null} Null for the content of a QR code that another service issued. */
export function parseScannedLink(text, publicUrl) {
  const isOwnUrl = [`${publicUrl}/`, APP_SCHEME_PREFIX].some((prefix) => text.startsWith(prefix));
  return isOwnUrl ? parseLink(text) : null;
}

/**
 * Returns the invite token in pasted `text`, or null. The text may be a whole message, a link that
 * a mail client wrapped across lines or percent-encoded inside a redirect, or the token alone.
 */
export function findInviteToken(text) {
  const decodedText = text.replace(/\p{Cf}/gu, "").replace(/%2F/gi, "/");
  const unwrappedText = decodedText.replace(/\s/g, "");

  return (
    decodedText.match(INVITE_PATH_PATTERN)?.[1] ??
    unwrappedText.match(/\/invite\/([\w-]{22})/i)?.[1] ??
    decodedText.trim().match(BARE_TOKEN_PATTERN)?.[0] ??
    null
  );
}

/** Returns the `[routeName, params]` of the screen that redeems `link`. */
export function getLinkRoute({ type, ...params }) {
  return [type === "invite" ? "Invite" : "GiveLink", params];
}
