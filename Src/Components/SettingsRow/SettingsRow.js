import { Switch, View } from "react-native";

import { useTheme } from "../../Theme/theme";
import { useHasLargeText } from "../../Theme/useHasLargeText";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import SpringPressable from "../SpringPressable/SpringPressable";
import useStyles from "./SettingsRowStyles";

/** `accessory` is part of the pressable area; `trailing` is outside it, so it may hold controls. */
export default function SettingsRow({
  icon,
  leading,
  label,
  description,
  value,
  onPress,
  switchValue = false,
  onSwitchChange,
  accessory,
  trailing,
  destructive = false,
  chevron = !destructive,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const accentColor = disabled ? "textSecondary" : destructive && "error";

  const content = (
    <>
      {icon && <Icon name={icon} color={accentColor || "primary"} />}
      {leading}
      <View style={styles.texts}>
        <AppText weight="medium" align="left" color={accentColor || "text"}>
          {label}
        </AppText>
        {value && hasLargeText ? (
          <AppText color="textSecondary" align="left">
            {value}
          </AppText>
        ) : null}
        {description ? (
          <AppText variant="caption" align="left" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {value && !hasLargeText ? (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
      {onPress && chevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <SpringPressable
          aria-label={[label, value, description].filter(Boolean).join(", ")}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
          {...pressableProps}
        >
          {content}
        </SpringPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {onSwitchChange && (
        <Switch
          // Switch does not map aria-* props to the native view.
          accessibilityLabel={label}
          value={switchValue}
          onValueChange={onSwitchChange}
          disabled={disabled}
          trackColor={{ false: colors.inputBorder, true: colors.switchTrack }}
          thumbColor={colors.white}
          ios_backgroundColor={colors.inputBorder}
          style={styles.switch}
        />
      )}
      {trailing}
    </View>
  );
}
