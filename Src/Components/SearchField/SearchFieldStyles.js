import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ spacing, touchTarget }) => ({
  input: { minHeight: touchTarget },
  clearButton: { marginEnd: -spacing.lg },
}));
