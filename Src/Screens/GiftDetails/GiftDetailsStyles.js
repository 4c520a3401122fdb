import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  participants: { flexDirection: "row", alignSelf: "stretch", gap: spacing.xs },
  participant: { flex: 1, alignItems: "center", gap: spacing.xs },
  arrow: { marginTop: 17 },
  picker: { marginHorizontal: -spacing.sm, marginVertical: spacing.sm },
  emojis: { maxWidth: "35%" },
}));
