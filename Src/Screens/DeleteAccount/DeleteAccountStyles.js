import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  warning: { flexDirection: "row", alignItems: "center", gap: spacing.lg, marginTop: spacing.sm },
  warningTexts: { flex: 1 },
}));
