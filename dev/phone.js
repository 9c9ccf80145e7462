// The dev entry on a phone: the real services, but a store that takes no money.

import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'

import { refreshInBackground } from '../jobs/lifecycle'
import { createServices } from '../services'
import DevApp from './DevApp'
import { runPeriodically } from '../services/background'
import { devBilling } from './standIns/billing'
import { withScriptedCorrections } from './standIns/push'

// The API runs on the computer that serves this bundle.
const [host] = Constants.expoConfig.hostUri.split(':')
const real = createServices(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`)
const services = { ...real, billing: devBilling(), push: withScriptedCorrections(real.push) }

runPeriodically(() => refreshInBackground(services))
registerRootComponent(() => <DevApp services={services} hasPanel />)
