import { format } from "date-fns/format";

import { foldText } from "./text";

// The names that the server gives to accounts with no name of their own.
const DELETED_ACCOUNT_NAME = "Deleted member";
const PLACEHOLDER_NAMES = ["New member", DELETED_ACCOUNT_NAME];

const ARABIC_LETTER = /[\u0600-\u06ff]/;

// From the least to the most precise.
const JOIN_TIME_PATTERNS = ["d MMM yyyy", "d MMM yyyy, H:mm", "d MMM yyyy, H:mm:ss"];

function splitWords(displayName) {
  return displayName.trim().split(/\s+/);
}

/** Accepts a Person (`id`) or a list item about a member (`userId`). */
export function getPersonId(person) {
  return person.userId ?? person.id;
}

export function isDeletedAccount(person) {
  return person.displayName === DELETED_ACCOUNT_NAME;
}

/** The whole name when its first word is a title or an initial, such as "Dr." or "J". */
export function getFirstName(displayName) {
  const [firstWord] = splitWords(displayName);
  const isAbbreviation = /\.$|^[A-Za-z]$/.test(firstWord);
  return isAbbreviation || PLACEHOLDER_NAMES.includes(displayName) ? displayName : firstWord;
}

/** The first letters of the first and last words, or the first symbol of a name with no letters. */
export function getInitials(displayName) {
  const letters = splitWords(displayName).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  if (letters.length === 0) return Array.from(displayName.trim())[0] ?? "";
  // Two Arabic letters would join into a word.
  const hasOneInitial = letters.length === 1 || ARABIC_LETTER.test(letters[0]);
  return (hasOneInitial ? letters[0] : letters[0] + letters.at(-1)).toUpperCase();
}

/** "You" for the viewer, the full name when the first name is shared, otherwise the first name. */
export function getShortName(person, { viewerId, sharedFirstNames = [] } = {}) {
  if (getPersonId(person) === viewerId) return "You";
  const firstName = getFirstName(person.displayName);
  return sharedFirstNames.includes(firstName) ? person.displayName : firstName;
}

function findDistinctPattern(members) {
  const isDistinct = (pattern) =>
    new Set(members.map(({ joinedAt }) => format(joinedAt, pattern))).size === members.length;
  return JOIN_TIME_PATTERNS.find(isDistinct) ?? JOIN_TIME_PATTERNS.at(-1);
}

/** Adds `joinLabel`, the join time to the precision needed, to members who share a full name. */
export function markDuplicateNames(members) {
  const membersByName = new Map();
  for (const member of members) {
    const name = foldText(member.displayName);
    membersByName.set(name, [...(membersByName.get(name) ?? []), member]);
  }
  const patternsByName = new Map(
    [...membersByName]
      .filter(([, sameNameMembers]) => sameNameMembers.length > 1)
      .map(([name, sameNameMembers]) => [name, findDistinctPattern(sameNameMembers)]),
  );
  return members.map((member) => {
    const pattern = patternsByName.get(foldText(member.displayName));
    return pattern ? { ...member, joinLabel: format(member.joinedAt, pattern) } : member;
  });
}

/** The caption under a name that another member shares; otherwise undefined. */
export function formatJoinCaption({ joinLabel }) {
  return joinLabel && `Joined ${joinLabel}`;
}

/** The full name, with the join time when another member shares it. */
export function formatDistinctName({ displayName, joinLabel }) {
  return joinLabel ? `${displayName} (joined ${joinLabel})` : displayName;
}
