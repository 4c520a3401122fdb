import { RefreshControl } from "react-native";

import { useTheme } from "../../Theme/theme";

export default function PullToRefresh(refreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      {...refreshControlProps}
    />
  );
}
