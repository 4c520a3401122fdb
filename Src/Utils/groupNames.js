import { foldText } from "./text";

/** A name of emoji or punctuation alone has no letters, and is compared as it is. */
function simplifyName(name) {
  return foldText(name).replace(/[^\p{L}\p{N}]/gu, "") || name.trim();
}

/** Ignores case, accents, spaces, punctuation and emoji, which keyboards change or make hard to type. */
export function matchesGroupName(typedName, groupName) {
  return simplifyName(typedName) === simplifyName(groupName);
}
