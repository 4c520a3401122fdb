import { formatNumber } from "./amounts";

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652]/g;
const BASE_LETTERS = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  "’": "'",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

export function normalizeText(text) {
  return text.replace(/\r\n?/g, "\n").normalize("NFC").trim();
}

export function removeBlankLines(text) {
  return text.replace(/\n\s*\n/g, "\n");
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Removes case and accents, for comparison only. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS, "")
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter]);
}

/** True when every word of `searchText` occurs in `text`, ignoring case, accents and apostrophes. */
export function matchesSearchText(text, searchText) {
  const foldedText = foldText(text).replaceAll("'", "");
  return foldText(searchText)
    .replaceAll("'", "")
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "16 / 280", counted as the length limits count. */
export function formatLengthCounter(text, maxLength) {
  return `${countCodePoints(normalizeText(text))} / ${maxLength}`;
}

/** Starts an English sentence, so that a right-to-left name in it does not reverse its order. */
export const LEFT_TO_RIGHT_MARK = "\u200e";
