import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../Components/AppText/AppText";
import Button from "../../Components/Button/Button";
import Notice from "../../Components/Notice/Notice";
import useStyles from "./ScanStyles";

const CORNER_ROTATIONS = ["0deg", "90deg", "180deg", "270deg"];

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
      {header}
      <View style={styles.frameArea}>
        <View style={styles.frame}>
          <View style={styles.mask} />
          {CORNER_ROTATIONS.map((rotate) => (
            <View key={rotate} style={[styles.cornerLayer, { transform: [{ rotate }] }]}>
              <View style={styles.corner} />
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        {hasSeenForeignCode ? (
          <Notice message="That isn’t a Nods code. Try a card or an invite." />
        ) : (
          <AppText variant="bodyLarge" weight="medium" color="onNavy" align="center">
            Point the camera at a Nods QR code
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
  );
}
