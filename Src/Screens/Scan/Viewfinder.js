import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Notice from "../../Components/Notice/Notice";
import useStyles from "./ScanStyles";

const CORNER_TRANSFORMS = [
  [{ scaleX: 1 }, { scaleY: 1 }],
  [{ scaleX: -1 }, { scaleY: 1 }],
  [{ scaleX: 1 }, { scaleY: -1 }],
  [{ scaleX: -1 }, { scaleY: -1 }],
];

export default function Viewfinder({ header, scanner }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { Scanner, isCameraActive, hasSeenForeignCode, handleScan, handleCameraError } = scanner;

  return (
    <View style={styles.screen}>
      {isCameraActive && (
        <Scanner isTorchOn={isTorchOn} onScan={handleScan} onError={handleCameraError} />
      )}
      <View style={styles.mask}>{header}</View>
      <View style={styles.frameRow}>
        <View style={styles.mask} />
        <View style={styles.frame}>
          {CORNER_TRANSFORMS.map((transform, index) => (
            <View key={index} style={[styles.cornerLayer, { transform }]}>
              <View style={styles.corner} />
            </View>
          ))}
        </View>
        <View style={styles.mask} />
      </View>
      <View style={[styles.mask, { paddingBottom: insets.bottom }]}>
        <View style={styles.controls}>
          {hasSeenForeignCode ? (
            <Notice message="That isn’t a Nods code. Try a card or an invite." />
          ) : (
            <AppText variant="bodyLarge" weight="medium" color="onNavy" align="center">
              Point at a Nods QR code
            </AppText>
          )}
          <Button
            variant={isTorchOn ? "gold" : "onNavy"}
            size="medium"
            icon={isTorchOn ? "flashlight-off" : "flashlight"}
            label={isTorchOn ? "Turn torch off" : "Turn torch on"}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={styles.torchButton}
          />
        </View>
      </View>
    </View>
  );
}
