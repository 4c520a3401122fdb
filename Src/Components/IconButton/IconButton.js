import { View } from "react-native";

import Icon from "../Icon/Icon";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./IconButtonStyles";

export default function IconButton({
  icon,
  label,
  variant = "tint",
  disabled = false,
  hasBadge = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  if (!label) throw new Error(`IconButton with icon=${icon} requires a non-empty label`);

  return (
    <SpringPressable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      <Icon
        name={icon}
        color={variant === "onNavy" ? "onNavy" : "primary"}
        style={disabled && styles.disabledIcon}
      />
      {hasBadge && <View style={styles.badge} />}
    </SpringPressable>
  );
}
