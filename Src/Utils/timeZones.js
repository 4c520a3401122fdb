import { rawTimeZones } from "@vvo/tzdb";

import { foldText } from "./text";

const COUNTRY_ABBREVIATIONS = { GB: "UK", US: "USA", AE: "UAE" };

const listWords = (text) => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** "America/Argentina/Buenos_Aires" becomes "Buenos Aires". */
export function formatTimeZoneName(timeZone) {
  return timeZone.split("/").at(-1).replaceAll("_", " ");
}

function describeZone(label, { countryName, alternativeName }) {
  if (label === countryName) return alternativeName;
  if (alternativeName === `${countryName} Time`) return countryName;
  return `${countryName} · ${alternativeName}`;
}

/** `timeZone` may be an alias of a listed zone, or a zone of no country, such as "UTC". */
function createOption(timeZone, zone) {
  const label = formatTimeZoneName(timeZone);
  if (!zone) return { timeZone, label, names: [label], keywords: label };

  const description = describeZone(label, zone);
  const names = [label, zone.countryName, COUNTRY_ABBREVIATIONS[zone.countryCode] ?? ""];
  const keywords = [
    ...names,
    zone.alternativeName,
    zone.abbreviation,
    ...zone.group,
    ...zone.mainCities,
  ].join(" ");
  return { timeZone, label, description, names, keywords };
}

/**
 * Lists the zones that have a word starting with each word of `searchText`: an exact city or
 * country first, then `suggestedTimeZones`, then the rest by label.
 */
export function searchTimeZones(searchText, suggestedTimeZones) {
  const suggestedOptions = [...new Set(suggestedTimeZones)].map((timeZone) =>
    createOption(
      timeZone,
      rawTimeZones.find(({ group }) => group.includes(timeZone)),
    ),
  );
  const otherOptions = [
    ...rawTimeZones.map((zone) => createOption(zone.name, zone)),
    createOption("UTC"),
  ]
    .filter(({ timeZone }) => !suggestedTimeZones.includes(timeZone))
    .sort((first, second) => (first.label < second.label ? -1 : 1));

  const searchWords = listWords(searchText);
  const isExactMatch = ({ names }) =>
    names.some((name) => name && listWords(name).join() === searchWords.join());

  return [...suggestedOptions, ...otherOptions]
    .filter(({ keywords }) => {
      const words = listWords(keywords);
      return searchWords.every((searchWord) => words.some((word) => word.startsWith(searchWord)));
    })
    .sort((first, second) => Number(isExactMatch(second)) - Number(isExactMatch(first)));
}
