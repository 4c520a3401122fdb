/** @returns {"granted" | "undetermined" | "denied"} "denied" can be changed only in Settings. */
export function convertPermission({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}
