import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useState,
} from "react";
import { ScrollView, TextInput } from "react-native";

const PortalContext = createContext(null);

/** Renders presented sheets as siblings of `children`, as the library's portal host does. */
export function BottomSheetModalProvider({ children }) {
  const [elementsById, setElementsById] = useState({});

  return (
    <PortalContext value={setElementsById}>
      {children}
      {Object.entries(elementsById).map(([id, element]) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </PortalContext>
  );
}

/** Renders its children between `present()` and `dismiss()`. The packaged mock always does. */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const id = useId();
  const setElementsById = useContext(PortalContext);
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));

  useEffect(() => {
    if (!isPresented) return undefined;
    setElementsById((elements) => ({ ...elements, [id]: children }));
    return () => setElementsById((elements) => ({ ...elements, [id]: null }));
  }, [children, id, isPresented, setElementsById]);

  return null;
}

export const BottomSheetBackdrop = () => null;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

const renderScrollView = (props) => <ScrollView {...props} />;
export const useBottomSheetScrollableCreator = () => renderScrollView;
