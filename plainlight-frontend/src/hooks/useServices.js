import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the device adapters and everything that `createRuntime` builds on them. */
export function useServices() {
    return useContext(ServicesContext);
}
