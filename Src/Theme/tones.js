/** Keys of `theme.colors` and an icon for each kind of badge, notice and toast. */
export const TONES = {
  primary: { background: "primaryTint", foreground: "primary" },
  neutral: { background: "neutralTint", foreground: "textSecondary" },
  info: { background: "primaryTint", foreground: "primary", icon: "information-outline" },
  gold: { background: "goldTint", foreground: "onGoldTint", icon: "information-outline" },
  success: { background: "successTint", foreground: "success", icon: "check-circle" },
  error: { background: "errorTint", foreground: "error", icon: "alert-circle-outline" },
};
