import { createAccountApi } from './accountApi'
import { alarms } from './alarms'
import { createApi } from './api'
import { billing } from './billing'
import { camera } from './camera'
import { countdown } from './countdown'
import { device } from './device'
import { dialogs } from './dialogs'
import { glance } from './glance'
import { links } from './links'
import { location } from './location'
import MapWebView from './MapWebView'
import { motion } from './motion'
import { notifications } from './notifications'
import { photoPicker } from './photoPicker'
import { photos } from './photos'
import { createPush } from './push'
import { session } from './session'
import { sharing } from './sharing'
import { speech } from './speech'
import { createStreets } from './streets'
import { turns } from './turns'

/** Everything outside the app's own code: the backend at `apiUrl`, and the phone. */
export function createServices(apiUrl) {
  return {
    api: createApi(apiUrl),
    accountApi: createAccountApi(apiUrl),
    push: createPush(apiUrl),
    streets: createStreets(apiUrl),
    MapView: MapWebView,
    alarms,
    billing,
    camera,
    countdown,
    device,
    dialogs,
    glance,
    links,
    location,
    motion,
    notifications,
    photoPicker,
    photos,
    session,
    sharing,
    speech,
    turns,
  }
}
