import { fakeAccountApi } from './accountApi'
import { fakeAlarms } from './alarms'
import { fakeApi } from './api'
import { fakeBilling } from './billing'
import { fakeCamera } from './camera'
import { fakeCountdown } from './countdown'
import { fakeGlance } from './glance'
import { fakeMapView } from './mapView'
import { fakeMotion } from './motion'
import { fakeNotifications } from './notifications'
import { fakeDevice, fakeDialogs, fakeLinks, fakeLocation } from './phone'
import { fakePhotoPicker } from './photoPicker'
import { fakePhotos } from './photos'
import { fakeSession } from './session'
import { fakeSharing } from './sharing'
import { fakeSpeech } from './speech'
import { fakeStreets } from './streets'
import { fakePush } from '../../dev/standIns/push'

/** A free user's phone in London, online, with location not yet asked for. */
export function fakeServices(overrides) {
  return {
    accountApi: fakeAccountApi(),
    alarms: fakeAlarms(),
    api: fakeApi(),
    billing: fakeBilling(),
    camera: fakeCamera(),
    countdown: fakeCountdown(),
    device: fakeDevice(),
    dialogs: fakeDialogs(),
    glance: fakeGlance(),
    links: fakeLinks(),
    location: fakeLocation(),
    MapView: fakeMapView(),
    motion: fakeMotion(),
    notifications: fakeNotifications(),
    photoPicker: fakePhotoPicker(),
    photos: fakePhotos(),
    push: fakePush(),
    session: fakeSession(),
    sharing: fakeSharing(),
    speech: fakeSpeech(),
    streets: fakeStreets(),
    turns: { giveWay: async () => {} },
    ...overrides,
  }
}
