import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  listRow: { paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
