import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  title: { flexDirection: "row" },
  name: { flexShrink: 1 },
}));
