import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  summary: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  groupName: { flexShrink: 1 },
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
}));
