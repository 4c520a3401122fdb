import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, shadows, spacing, touchTarget }) => {
  const corners = { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet };
  return {
    shadow: { ...corners, zIndex: 1, backgroundColor: colors.navy, boxShadow: shadows.header },
    header: { ...corners, gap: spacing.md, padding: spacing.lg, overflow: "hidden" },
    flush: { paddingBottom: 0 },
    titleRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: touchTarget,
    },
    narrowTitleRow: { gap: spacing.sm },
    narrowTitle: { fontSize: 17, lineHeight: 24 },
    narrowActions: { gap: spacing.xs },
    titles: { flex: 1 },
    title: { fontSize: 19, lineHeight: 26 },
    actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  };
});
