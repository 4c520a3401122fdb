import { createThemedStyles } from "../../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  buttonRow: { flexDirection: "row", gap: spacing.sm },
  pairedButton: { flex: 1 },
}));
