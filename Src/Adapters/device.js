import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";

export const device = {
  createUuid: () => randomUUID(),
  getAppVersion: () => Constants.expoConfig.version,
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
