import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../Theme/theme";
import { useBottomPadding } from "../../Theme/useBottomPadding";
import Gradient from "../Gradient/Gradient";
import PullToRefresh from "../PullToRefresh/PullToRefresh";
import useStyles from "./ScreenStyles";

// Keeps a field's counter and error visible under the caret.
const FIELD_CLEARANCE = 72;

export default function Screen({
  header,
  footer,
  scroll = true,
  tone,
  centered = false,
  onRefresh,
  refreshing = false,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A body that does not scroll holds a list, which runs under the footer.
  const isOverflowing = !scroll || contentHeight - spacing.lg > bodyHeight;
  const isNavy = tone === "navy";
  const bottomPadding = useBottomPadding();

  return (
    <View style={[styles.screen, isNavy && styles.navyScreen]}>
      {isNavy && <Gradient style={styles.gradient} />}
      {header ?? <View style={{ height: insets.top }} />}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(width, height) => setContentHeight(height)}
          refreshControl={
            onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
          }
          style={styles.body}
          contentContainerStyle={[
            styles.content,
            centered && styles.centered,
            !footer && { paddingBottom: bottomPadding },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              !isNavy && styles.opaqueFooter,
              isOverflowing && (isNavy ? styles.dividedNavyFooter : styles.dividedFooter),
              { paddingBottom: bottomPadding },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
