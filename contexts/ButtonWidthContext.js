import { createContext } from "react";

/** The maxWidth of the Buttons below it. Undefined lets a button fill its container. */
export const ButtonWidthContext = createContext(undefined);
