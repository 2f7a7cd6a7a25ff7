import { createContext } from "react";

/** The default maxFontSizeMultiplier of the AppText below it. Undefined means no limit. */
export const MaxFontScaleContext = createContext(undefined);
