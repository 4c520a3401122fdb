import { memo } from "react";
import { View } from "react-native";

import { useTheme } from "../../Theme/theme";
import AppText from "../AppText/AppText";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import useStyles from "./CoinStyles";

/** The logo; with `icon`, that icon replaces the N. */
function Coin({ size = 44, icon, style }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const rimWidth = Math.max(1, Math.round(size * 0.045));

  return (
    <View aria-hidden style={[styles.rim, { width: size, height: size, padding: rimWidth }, style]}>
      <View style={[styles.ring, { padding: rimWidth }]}>
        <Gradient colors={gradients.coin} style={styles.face}>
          {icon ? (
            <Icon name={icon} size={size * 0.5} color="navy" />
          ) : (
            <AppText
              weight="bold"
              color="navy"
              allowFontScaling={false}
              style={{ fontSize: size * 0.5, lineHeight: size * 0.75 }}
            >
              N
            </AppText>
          )}
        </Gradient>
      </View>
    </View>
  );
}

export default memo(Coin);
