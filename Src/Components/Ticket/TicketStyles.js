import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing, touchTarget }) => ({
  summary: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
  rows: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: 6 },
  pressableRow: { minHeight: touchTarget },
  label: { maxWidth: "45%" },
  value: { flex: 1 },
}));
