import { registerRootComponent } from 'expo'

import App from './App'
import { refreshInBackground } from './jobs/lifecycle'
import { createServices } from './services'
import { runPeriodically } from './services/background'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the backend's address before building")

const services = createServices(apiUrl)

runPeriodically(() => refreshInBackground(services))
registerRootComponent(() => <App services={services} />)
