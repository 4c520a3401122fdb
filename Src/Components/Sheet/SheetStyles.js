import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  fullHeightContent: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center" },
  paddedTitleRow: { paddingHorizontal: spacing.lg },
  title: { flex: 1, minWidth: 0, marginVertical: spacing.sm },
  closeButton: { marginEnd: -spacing.sm },
}));
