import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ radii, spacing }) => ({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.badge },
}));
