import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";

export const device = {
  createUuid: () => randomUUID(),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
