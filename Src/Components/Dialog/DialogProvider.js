import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";
import { View } from "react-native";

import useStyles from "./DialogStyles";

const DialogContext = createContext(null);

/** Hosts dialogs inside the React tree; a native Modal would appear above the app lock. */
export function DialogProvider({ children }) {
  const styles = useStyles();
  const [elementsById, setElementsById] = useState({});
  const setElement = useCallback((id, element) => {
    setElementsById(({ [id]: _previous, ...others }) =>
      element ? { ...others, [id]: element } : others,
    );
  }, []);
  const entries = Object.entries(elementsById);

  return (
    <DialogContext value={setElement}>
      <View aria-hidden={entries.length > 0} collapsable={false} style={styles.host}>
        {children}
      </View>
      {entries.map(([id, element]) => (
        <Fragment key={id}>{element}</Fragment>
      ))}
    </DialogContext>
  );
}

/** Renders `children` in the DialogProvider, above screens and sheets. */
export function DialogPortal({ children }) {
  const id = useId();
  const setElement = useContext(DialogContext);

  useEffect(() => setElement(id, children), [children, id, setElement]);
  useEffect(() => () => setElement(id, null), [id, setElement]);
  return null;
}
