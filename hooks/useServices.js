import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** Everything outside the app's own code, as the entry point handed it in. */
export default function useServices() {
  return useContext(ServicesContext)
}
