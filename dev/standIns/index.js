import { devBilling } from './billing'
import { camera } from './camera'
import { dialogs } from './dialogs'
import { links } from './links'
import MapFrame from './MapFrame'
import { motion } from './motion'
import { photoPicker } from './photoPicker'
import { photos } from './photos'
import { withScriptedCorrections } from './push'
import { session } from './session'
import { sharing } from './sharing'
import { speech } from './speech'
import { createAccountApi } from '../../services/accountApi'
import { createApi } from '../../services/api'
import { device } from '../../services/device'
import { location } from '../../services/location'
import { createPush } from '../../services/push'
import { createStreets } from '../../services/streets'
import { turns } from '../../services/turns'
import { fakeAlarms } from '../../test/fakes/alarms'
import { fakeCountdown } from '../../test/fakes/countdown'
import { fakeGlance } from '../../test/fakes/glance'
import { fakeNotifications } from '../../test/fakes/notifications'

/** The real services where a browser can run them, and stand-ins for what only a phone has. */
export function createPreviewServices(apiUrl) {
  return {
    api: createApi(apiUrl),
    accountApi: createAccountApi(apiUrl),
    push: withScriptedCorrections(createPush(apiUrl)),
    streets: createStreets(apiUrl),
    device,
    location,
    turns,

    MapView: MapFrame,
    alarms: fakeAlarms(),
    billing: devBilling(),
    countdown: fakeCountdown(),
    glance: fakeGlance(),
    notifications: fakeNotifications(),
    camera,
    dialogs,
    links,
    motion,
    photoPicker,
    photos,
    session,
    sharing,
    speech,
  }
}
