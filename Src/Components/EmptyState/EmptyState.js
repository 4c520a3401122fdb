import { View } from "react-native";

import { useIsNarrow } from "../../Theme/useIsNarrow";
import AppText from "../AppText/AppText";
import Button from "../Button/Button";
import Coin from "../Coin/Coin";
import IconDisc from "../IconDisc/IconDisc";
import useStyles from "./EmptyStateStyles";

export default function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  secondaryLabel,
  onSecondary,
  coins = false,
  compact = false,
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const discSize = compact || isNarrow ? 88 : 148;

  return (
    <View style={[styles.container, !compact && styles.fullHeight]}>
      {icon && (
        <View style={styles.illustration}>
          <IconDisc icon={icon} size={discSize} />
          {coins && <Coin size={discSize * 0.31} style={styles.largeCoin} />}
          {coins && <Coin size={discSize * 0.19} style={styles.smallCoin} />}
        </View>
      )}
      <AppText role="heading" variant={compact ? "subheading" : "heading"} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={!compact && styles.largeMessage}>
          {message}
        </AppText>
      ) : null}
      {actionLabel && (
        <Button
          label={actionLabel}
          size={compact ? "medium" : "large"}
          onPress={onAction}
          style={[styles.action, compact && styles.compactAction]}
        />
      )}
      {secondaryLabel && <Button label={secondaryLabel} variant="text" onPress={onSecondary} />}
    </View>
  );
}
