import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** The result of createServices. */
export function useServices() {
  return useContext(ServicesContext);
}
