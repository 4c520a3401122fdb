import { createContext } from "react";
import { TextInput } from "react-native";

/** A sheet provides its own input component, which keeps the sheet above the keyboard. */
export default createContext(TextInput);
