import { findInviteToken, parseLink, parseScannedLink } from "./links";

const PUBLIC_URL = "https://nods.example.com";
const TOKEN = "aB3_dE6-gH9jK2mN5pQ8s-";
const INVITE_URL = `${PUBLIC_URL}/invite/${TOKEN}`;

describe("parseLink", () => {
  test.each([INVITE_URL, `nods://invite/${TOKEN}`, `${INVITE_URL}/?utm_source=chat`])(
    "parses %s as an invite",
    (url) => {
      expect(parseLink(url)).toEqual({ type: "invite", token: TOKEN });
    },
  );

  test.each([`${PUBLIC_URL}/give/group-1/user-2`, "nods://give/group-1/user-2"])(
    "parses %s as a give link",
    (url) => {
      expect(parseLink(url)).toEqual({ type: "give", groupId: "group-1", userId: "user-2" });
    },
  );

  test.each(["nods://", `${PUBLIC_URL}/terms`, `${PUBLIC_URL}/give/group-1`])(
    "returns null for %s",
    (url) => {
      expect(parseLink(url)).toBeNull();
    },
  );
});

describe("parseScannedLink", () => {
  test("parses a URL under the public URL", () => {
    expect(parseScannedLink(INVITE_URL, PUBLIC_URL)).toEqual({ type: "invite", token: TOKEN });
  });

  test.each([
    "https://charity.example.org/give/monthly/now",
    `${PUBLIC_URL}.example.org/invite/${TOKEN}`,
    "WIFI:S:Harbour;T:WPA;P:secret;;",
  ])("returns null for the foreign code %s", (text) => {
    expect(parseScannedLink(text, PUBLIC_URL)).toBeNull();
  });
});

describe("findInviteToken", () => {
  test.each([
    ["surrounding whitespace", `  ${INVITE_URL}\n`],
    ["a whole message", `Join Harbour Café on Nods: ${INVITE_URL} see you there`],
    ["trailing punctuation", `(${INVITE_URL}).`],
    ["no scheme", `nods.example.com/invite/${TOKEN}`],
    ["a line break in the token", `${INVITE_URL.slice(0, -8)}\r\n${INVITE_URL.slice(-8)} Bye`],
    ["zero-width characters", `\u200e${INVITE_URL.slice(0, -8)}\u200b${INVITE_URL.slice(-8)}`],
    ["a mail client's redirect", `https://mail.example.org/?url=${encodeURIComponent(INVITE_URL)}`],
    ["the token alone", ` ${TOKEN} `],
  ])("finds the token given %s", (description, text) => {
    expect(findInviteToken(text)).toBe(TOKEN);
  });

  test.each([
    ["empty text", ""],
    ["a truncated link", INVITE_URL.slice(0, -1)],
    ["a give link", `${PUBLIC_URL}/give/group-1/user-2`],
    ["a sentence of 22 letters", "can you send me the new link"],
  ])("returns null given %s", (description, text) => {
    expect(findInviteToken(text)).toBeNull();
  });
});
