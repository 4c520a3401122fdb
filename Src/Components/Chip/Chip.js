import { View } from "react-native";

import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./ChipStyles";

/** With `selected`, the chip is a checkbox, or a radio button with `role="radio"`; without, a button. */
export default function Chip({
  label,
  icon,
  selected,
  accent = selected,
  disabled = false,
  style,
  pillStyle,
  ...pressableProps
}) {
  const styles = useStyles();
  const color = accent ? "primary" : "textSecondary";

  return (
    <SpringPressable
      role={selected === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.pill,
          accent && styles.accentPill,
          disabled && styles.disabledPill,
          pillStyle,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        {label ? (
          <AppText weight="medium" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        ) : null}
      </View>
    </SpringPressable>
  );
}
