import { createThemedStyles } from "../../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing, touchTarget }) => ({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxxl },
  introduction: { gap: spacing.xs, marginBottom: spacing.md },
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  errorCell: { borderColor: colors.error },
  caret: { position: "absolute", width: 2, height: 26, backgroundColor: colors.primary },
  // iOS sends no touches below an opacity of 0.01. The tiny font keeps every tap after the text.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent", fontSize: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
  textButton: { paddingHorizontal: 0 },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: touchTarget },
}));
