import { rawTimeZones } from "@vvo/tzdb";

import { matchesSearchText } from "./text";

/** "America/Argentina/Buenos_Aires" becomes "Buenos Aires". */
export function formatTimeZoneName(timeZone) {
  return timeZone.split("/").at(-1).replaceAll("_", " ");
}

/** `timeZone` may be an alias of a listed zone, or a zone of no country, such as "UTC". */
function createOption(timeZone, zone) {
  const label = formatTimeZoneName(timeZone);
  if (!zone) return { timeZone, label, keywords: label };

  const description = `${zone.countryName} · ${zone.alternativeName}`;
  const keywords = [description, ...zone.group, ...zone.mainCities].join(" ");
  return { timeZone, label, description, keywords };
}

/** Lists the zones whose city, country or name matches: `suggestedTimeZones`, then the rest by label. */
export function searchTimeZones(searchText, suggestedTimeZones) {
  const suggestedOptions = [...new Set(suggestedTimeZones)].map((timeZone) =>
    createOption(
      timeZone,
      rawTimeZones.find(({ group }) => group.includes(timeZone)),
    ),
  );
  const otherOptions = rawTimeZones
    .filter(({ name }) => !suggestedTimeZones.includes(name))
    .map((zone) => createOption(zone.name, zone))
    .sort((first, second) => (first.label < second.label ? -1 : 1));

  return [...suggestedOptions, ...otherOptions].filter(({ keywords }) =>
    matchesSearchText(keywords, searchText),
  );
}
