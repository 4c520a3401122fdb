import { useReducer } from "react";

import { saveDevSettings } from "../devSettings";
import { getFontScale, setFontScale } from "../Preview/fontScale";
import ChipRow from "./ChipRow";

const CONNECTION_LABELS = { online: "Online", offline: "Offline" };
const PERMISSION_LABELS = { granted: "Granted", undetermined: "Not asked", denied: "Denied" };

const FONT_SCALE_LABELS = { 1: "100%", 2: "200%" };
const BIOMETRIC_DEVICE_LABELS = {
  faceId: "Face ID",
  fingerprint: "Fingerprint",
  notEnrolled: "Not enrolled",
  noSecurity: "No passcode",
};

const BIOMETRIC_RESULT_LABELS = {
  success: "Succeeds",
  cancelled: "Cancelled",
  failed: "Fails",
  lockedOut: "Locked out",
};

/** The lasting state of the device. The connection and the biometrics survive a reload. */
export default function DeviceSection({ adapters, settings, hasFakeDevice }) {
  const { appState, camera, network, pushGateway } = adapters;
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

  function applyChanges(target, changes) {
    if (target === settings) saveDevSettings(settings, changes);
    else Object.assign(target, changes);

    // The app rereads permissions and capabilities when it returns from the system's Settings.
    if (hasFakeDevice) appState.changeState("active");
    forceRender();
  }

  function changeConnection(connection) {
    applyChanges(settings, { isOffline: connection === "offline" });
    network.setIsOnline(connection === "online");
  }

  return (
    <>
      <ChipRow
        title="Connection"
        labels={CONNECTION_LABELS}
        selectedValue={settings.isOffline ? "offline" : "online"}
        onSelect={changeConnection}
      />
      <ChipRow
        title="Notification permission"
        labels={PERMISSION_LABELS}
        selectedValue={pushGateway.permission}
        onSelect={(permission) => applyChanges(pushGateway, { permission })}
      />
      {hasFakeDevice && (
        <>
          <ChipRow
            title="Text size"
            labels={FONT_SCALE_LABELS}
            selectedValue={String(getFontScale())}
            onSelect={(fontScale) => {
              setFontScale(Number(fontScale));
              forceRender();
            }}
          />
          <ChipRow
            title="Camera permission"
            labels={PERMISSION_LABELS}
            selectedValue={camera.permission}
            onSelect={(permission) => applyChanges(camera, { permission })}
          />
          <ChipRow
            title="Biometrics"
            labels={BIOMETRIC_DEVICE_LABELS}
            selectedValue={settings.biometricDevice}
            onSelect={(biometricDevice) => applyChanges(settings, { biometricDevice })}
          />
          <ChipRow
            title="Biometric prompt"
            labels={BIOMETRIC_RESULT_LABELS}
            selectedValue={settings.biometricResult}
            onSelect={(biometricResult) => applyChanges(settings, { biometricResult })}
          />
        </>
      )}
    </>
  );
}
