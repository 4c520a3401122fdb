import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, fonts, radii, spacing, typography }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  multilineFrame: { flexDirection: "column", alignItems: "stretch", paddingBottom: spacing.sm },
  focusedFrame: { borderColor: colors.primary },
  errorFrame: { borderColor: colors.error },
  // No lineHeight: it pushes single-line text off-centre on iOS.
  input: {
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
    includeFontPadding: false,
    color: colors.text,
    paddingHorizontal: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  singleLineInput: { flex: 1, minWidth: 0, minHeight: 52, paddingVertical: 0 },
  multilineInput: {
    minHeight: 76,
    marginTop: spacing.md,
    paddingVertical: 0,
    textAlignVertical: "top",
  },
}));
