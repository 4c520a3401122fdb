import { foldText } from "./text";

const TAG_PATTERN =
  /((?<![\p{L}\p{N}])#(?=[\p{N}\p{M}_-]*\p{L})[\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*(?:-+[\p{L}\p{M}\p{N}_]+)*)/u;

/** Splits `reason` into `{text, isTag}` segments. A tag's text includes its "#". */
export function splitTags(reason) {
  return reason
    .split(TAG_PATTERN)
    .map((text, index) => ({ text, isTag: index % 2 === 1 }))
    .filter(({ text }) => text !== "");
}

export function containsTag(reason, tag) {
  return splitTags(reason).some(({ text, isTag }) => isTag && foldText(text) === foldText(tag));
}

export function appendTag(reason, tag) {
  return `${reason.trimEnd()} ${tag} `.trimStart();
}
