import { createContext } from "react";

/** True inside a Sheet, where inputs and lists must be the sheet library's own. */
export default createContext(false);
