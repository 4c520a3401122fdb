import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../Theme/theme";
import { useIsNarrow } from "../../Theme/useIsNarrow";
import AppText from "../AppText/AppText";
import Gradient from "../Gradient/Gradient";
import IconButton from "../IconButton/IconButton";
import useStyles from "./HeaderStyles";

export default function Header({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
  flush = false,
  children,
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.shadow}>
      <Gradient
        style={[
          styles.header,
          { paddingTop: Math.max(insets.top + spacing.sm, spacing.lg) },
          flush && styles.flush,
        ]}
      >
        <View style={[styles.titleRow, isNarrow && styles.narrowTitleRow]}>
          {onBack && (
            <IconButton icon="arrow-left" label="Back" variant="onNavy" onPress={onBack} />
          )}
          {onClose && <IconButton icon="close" label="Close" variant="onNavy" onPress={onClose} />}
          {leading}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="heading"
              color="onNavy"
              align="left"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={isNarrow ? styles.narrowTitle : styles.title}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="onNavySecondary"
                align="left"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions && (
            <View style={[styles.actions, isNarrow && styles.narrowActions]}>{actions}</View>
          )}
        </View>
        {children}
      </Gradient>
    </View>
  );
}
