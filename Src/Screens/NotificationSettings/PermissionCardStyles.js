import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
}));
