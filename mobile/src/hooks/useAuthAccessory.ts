import { createContext, useContext, type ReactNode } from 'react';

export const AuthAccessoryContext = createContext<ReactNode>(null);

/** Returns the element that the entry passed in for the sign-in and code screens, if any. */
export function useAuthAccessory(): ReactNode {
  return useContext(AuthAccessoryContext);
}
