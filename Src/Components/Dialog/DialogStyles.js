import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  host: { flex: 1 },
  overlay: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  backdrop: { position: "absolute", inset: 0 },
  scrollContent: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxl,
    paddingVertical: 64,
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    gap: spacing.md,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  icon: { alignSelf: "center" },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
}));
