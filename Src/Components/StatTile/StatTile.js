import { memo } from "react";
import { View } from "react-native";

import AppText from "../AppText/AppText";
import useStyles from "./StatTileStyles";

/** A labelled figure that shares a row equally with its siblings. `tone` is "gold" or omitted. */
function StatTile({ label, value, tone }) {
  const styles = useStyles();
  const isGold = tone === "gold";

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={[styles.tile, isGold && styles.goldTile]}
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText
        variant="heading"
        color={isGold ? "onGoldTint" : "primary"}
        maxFontSizeMultiplier={1.4}
      >
        {value}
      </AppText>
    </View>
  );
}

export default memo(StatTile);
