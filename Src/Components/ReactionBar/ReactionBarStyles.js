import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii, spacing, touchTarget }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  pill: { paddingHorizontal: 10 },
  trailing: { marginStart: "auto", marginEnd: -spacing.sm },
  picker: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  inlinePicker: { marginHorizontal: -spacing.sm, marginBottom: spacing.xs },
  option: {
    width: touchTarget,
    height: touchTarget,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedOption: {
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
