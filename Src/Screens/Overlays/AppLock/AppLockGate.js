import { useEffect } from "react";
import { Keyboard, View } from "react-native";

import Coin from "../../../Components/Coin/Coin";
import { DialogProvider } from "../../../Components/Dialog/DialogProvider";
import Screen from "../../../Components/Screen/Screen";
import { ToastProvider } from "../../../Components/Toast/Toast";
import { useAppLock } from "../../../Hooks/Security/useAppLock";
import useStyles from "./AppLockStyles";
import LockScreen from "./LockScreen";

/** Covers `children`, which stay mounted so that navigation state and drafts survive a lock. */
export default function AppLockGate({ children }) {
  const styles = useStyles();
  const { isCovered, isLocked } = useAppLock();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.app, isCovered && styles.coveredApp]}
      >
        {children}
      </View>
      {isCovered && (
        <View style={styles.cover}>
          {isLocked ? (
            <ToastProvider>
              <DialogProvider>
                <LockScreen />
              </DialogProvider>
            </ToastProvider>
          ) : (
            <Screen tone="navy" centered contentStyle={styles.content}>
              <Coin size={96} />
            </Screen>
          )}
        </View>
      )}
    </>
  );
}
