import { createThemedStyles } from "../../Theme/theme";

export default createThemedStyles(({ colors, radii }) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.control,
    backgroundColor: colors.goldTint,
  },
}));
