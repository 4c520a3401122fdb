import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.xs },
  wrappingRow: { flexWrap: "wrap" },
  recipient: {
    flexDirection: "row",
    flexShrink: 1,
    maxWidth: "100%",
    alignItems: "center",
    gap: spacing.xs,
  },
  name: { flexShrink: 1, minWidth: 0 },
  singleLineGiver: { flexShrink: 0, maxWidth: 84 },
}));
