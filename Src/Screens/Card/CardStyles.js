import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, shadows, spacing }) => {
  const createRing = (size) => ({
    position: "absolute",
    top: 24 - size / 2,
    right: 12 - size / 2,
    width: size,
    height: size,
    borderWidth: 22,
    borderColor: colors.navyOverlay,
    borderRadius: radii.pill,
  });

  return {
    shadow: { borderRadius: radii.sheet, backgroundColor: colors.card, boxShadow: shadows.raised },
    face: {
      gap: spacing.md,
      padding: spacing.xl,
      borderWidth: 1,
      borderColor: colors.navyBorder,
      borderRadius: radii.sheet,
      overflow: "hidden",
    },
    outerRing: createRing(300),
    innerRing: createRing(190),
    titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    groupName: { flex: 1 },
    tier: {
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
      borderWidth: 1,
      borderRadius: radii.pill,
    },
    name: { fontSize: 24, lineHeight: 32 },
    actions: { gap: spacing.sm, marginTop: "auto" },
    balances: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
    balance: { flexGrow: 1, minWidth: "40%" },
  };
});
