import { ActivityIndicator } from "react-native";

import { useTheme } from "../../Theme/theme";
import AppText from "../AppText/AppText";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./ButtonStyles";

const VARIANTS = {
  primary: { color: "onPrimary", hasSurface: true },
  gold: { color: "navy", hasSurface: true },
  outline: { color: "primary", hasSurface: true },
  destructive: { color: "card", hasSurface: true },
  onNavy: { color: "onNavy", hasSurface: true },
  text: { color: "primary", hasSurface: false },
  destructiveText: { color: "error", hasSurface: false },
  onNavyText: { color: "onNavy", hasSurface: false },
};

/** `label` is required: it is the visible text and, unless `aria-label` is given, the accessible name. */
export default function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  if (!label) throw new Error(`Button requires a non-empty label; received label=${label}`);

  const { color: enabledColor, hasSurface } = VARIANTS[variant];
  const color = disabled ? "textSecondary" : enabledColor;

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        hasSurface ? [styles[size], styles[variant], disabled && styles.disabled] : styles.textOnly,
        style,
      ]}
      {...pressableProps}
    >
      {variant === "gold" && !disabled && (
        <Gradient colors={gradients.gold} style={styles.gradient} />
      )}
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={hasSurface && size === "large" ? "subheading" : "label"}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}
