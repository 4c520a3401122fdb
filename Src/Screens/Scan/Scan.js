import EmptyState from "../../Components/EmptyState/EmptyState";
import Header from "../../Components/Header/Header";
import Screen from "../../Components/Screen/Screen";
import { useScanner } from "../../Hooks/Links/useScanner";
import Viewfinder from "./Viewfinder";

export default function Scan({ navigation }) {
  const scanner = useScanner();
  const header = <Header title="Scan" subtitle="A card or an invite" onBack={navigation.goBack} />;

  if (scanner.status === "granted") return <Viewfinder header={header} scanner={scanner} />;

  const explanation = {
    undetermined: {
      icon: "qrcode-scan",
      title: "Scan a card to say thanks",
      message: "Nods uses the camera only to read QR codes. Nothing is recorded or saved.",
      actionLabel: "Continue",
      onAction: scanner.requestPermission,
    },
    denied: {
      icon: "camera-off-outline",
      title: "Camera access is off",
      message: "To scan a card or an invite, turn on the camera for Nods in Settings.",
      actionLabel: "Open Settings",
      onAction: scanner.openSettings,
    },
    failed: {
      icon: "camera-off-outline",
      title: "The camera didn’t start",
      message: "Another app may be using it. Close that app and try again.",
      actionLabel: "Retry",
      onAction: scanner.retryCamera,
    },
  }[scanner.status];

  return (
    <Screen header={header}>
      {explanation && (
        <EmptyState
          {...explanation}
          secondaryLabel="I have an invite link"
          onSecondary={() => navigation.replace("PasteInvite")}
        />
      )}
    </Screen>
  );
}
