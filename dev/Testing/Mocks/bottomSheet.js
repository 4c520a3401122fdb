import { useImperativeHandle, useRef, useState } from "react";
import { FlatList, ScrollView, TextInput, View } from "react-native";

/** Renders its children between `present()` and `dismiss()`. The packaged mock always does. */
export function BottomSheetModal({ ref, children, onChange, onDismiss }) {
  const [isRendered, setIsRendered] = useState(false);
  const isPresented = useRef(false);

  function present() {
    isPresented.current = true;
    setIsRendered(true);
    onChange?.(0);
  }

  function dismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    setIsRendered(false);
    onChange?.(-1);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss }));

  return isRendered ? <View>{children}</View> : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = () => null;
export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetView = View;

const renderScrollView = (props) => <ScrollView {...props} />;
export const useBottomSheetScrollableCreator = () => renderScrollView;
