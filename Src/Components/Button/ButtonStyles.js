import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing, touchTarget }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: touchTarget,
    minWidth: touchTarget,
    borderRadius: radii.control,
    overflow: "hidden",
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  medium: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  textOnly: { paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.primary },
  gold: { backgroundColor: colors.gold },
  outline: { borderWidth: 1, borderColor: colors.primary },
  destructive: { backgroundColor: colors.error },
  onNavy: { borderWidth: 1, borderColor: colors.onNavySecondary },
  disabled: { backgroundColor: colors.neutralTint, borderColor: colors.neutralTint },
  gradient: { position: "absolute", inset: 0 },
  label: { flexShrink: 1 },
}));
