import { formatNumber } from "./amounts";

export function normalizeText(text) {
  return text.normalize("NFC").trim();
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Removes case and accents, for comparison only. */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** True when every word of `searchText` occurs in `text`, ignoring case and accents. */
export function matchesSearchText(text, searchText) {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
