import { BackHandler, View } from "react-native";

import AppText from "../../../Components/AppText/AppText";
import Button from "../../../Components/Button/Button";
import Coin from "../../../Components/Coin/Coin";
import Dialog from "../../../Components/Dialog/Dialog";
import Icon from "../../../Components/Icon/Icon";
import Notice from "../../../Components/Notice/Notice";
import Screen from "../../../Components/Screen/Screen";
import { useUnlock } from "../../../Hooks/Security/useUnlock";
import { useSignOutConfirmation } from "../../../Hooks/Session/useSignOut";
import { useConfirmation } from "../../../Hooks/Shared/useConfirmation";
import { useBackHandler } from "../../../Utils/useBackHandler";
import useStyles from "./AppLockStyles";

export default function LockScreen() {
  const styles = useStyles();
  const { method, isPrompting, errorMessage, retryUnlock } = useUnlock();
  const { confirm, dialogProps } = useConfirmation();
  const signOutConfirmation = useSignOutConfirmation();

  // Back would otherwise reach the navigator and the sheets under the lock.
  useBackHandler(true, () => BackHandler.exitApp());

  return (
    <Screen
      tone="navy"
      centered
      contentStyle={styles.content}
      footer={
        <>
          {errorMessage && <Notice message={errorMessage} />}
          <Button
            variant="gold"
            icon={method?.icon ?? "lock-open-variant-outline"}
            label="Unlock"
            loading={isPrompting}
            onPress={retryUnlock}
          />
          <Button
            variant="onNavyText"
            label="Sign out"
            onPress={() => confirm(signOutConfirmation)}
          />
        </>
      }
    >
      <View style={styles.logo}>
        <Coin size={96} />
        <View style={styles.lockBadge}>
          <Icon name="lock" size={18} color="onNavy" />
        </View>
      </View>
      <AppText role="heading" variant="title" color="onNavy" align="center">
        Nods is locked
      </AppText>
      <AppText variant="bodyLarge" color="onNavySecondary" align="center">
        {method ? `Use ${method.name} or your passcode.` : "Use your passcode."}
      </AppText>
      <Dialog {...dialogProps} />
    </Screen>
  );
}
