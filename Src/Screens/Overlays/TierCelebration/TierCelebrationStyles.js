import { createThemedStyles } from "../../../Theme/theme";

const MEDAL_SIZE = 144;

export default createThemedStyles(({ colors, radii, spacing }) => ({
  overlay: { position: "absolute", inset: 0 },
  content: { alignItems: "center", gap: spacing.xxl, paddingHorizontal: spacing.xxl },
  texts: { gap: spacing.sm },
  halo: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.navyOverlay },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MEDAL_SIZE / 2,
  },
  medalRing: {
    position: "absolute",
    inset: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
    opacity: 0.3,
  },
  nextTier: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.navyOverlay,
  },
}));
