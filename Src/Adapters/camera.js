import { Camera, CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import { convertPermission } from "./convertPermission";

const BARCODE_SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/** Fills its parent, and calls `onScan(text)` for every frame that contains a QR code. */
function Scanner({ isTorchOn, onScan, onError }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const camera = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Scanner,
};
