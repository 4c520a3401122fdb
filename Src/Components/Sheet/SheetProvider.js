import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";

const SheetCountContext = createContext(null);

/** Hosts sheets, and hides `children` from screen readers while one is open. `aria-modal` is iOS only. */
export function SheetProvider({ children }) {
  const [openCount, setOpenCount] = useState(0);

  return (
    <SheetCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling sheet as open while `isOpen`. */
export function useSheetRegistration(isOpen) {
  const setOpenCount = useContext(SheetCountContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}
