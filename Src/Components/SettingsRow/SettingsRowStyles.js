import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: "50%" },
  switch: { alignSelf: "center" },
}));
