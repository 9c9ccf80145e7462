import { INNSBRUCK, SYDNEY } from '../../fixtures/places.js'
import { dragAndHold, repeatUntilSeen } from '../support/gestures.mjs'

const STANDING_IN_INNSBRUCK = {
  path: '/map',
  isPremium: true,
  here: INNSBRUCK,
  position: INNSBRUCK,
}

/** Each press of an arrow key turns the pretend phone by 5°. */
async function look(page, key, presses) {
  for (let press = 0; press < presses; press++) await page.keyboard.press(key)
}

export default [
  {
    name: 'looks at the sunset, drags the arc, turns away and is asked to calibrate',
    ...STANDING_IN_INNSBRUCK,
    async walk({ page, t, tap, see, shot }) {
      await tap(t('map.sunPath'))
      await see(t('sunPath.dragHint'))
      await page.mouse.move(150, 300)
      await page.mouse.wheel(40, 0)
      await shot('sunset')

      await repeatUntilSeen(page, /° · /, async () => {
        await dragAndHold(page, [150, 300], [210, 300])
        await page.mouse.up()
      })
      await shot('dragged')
      await tap(/° · /)

      await look(page, 'ArrowLeft', 9)
      await look(page, 'ArrowUp', 4)
      await page.evaluate(() =>
        window.rimlightServices.motion.readCompass({ declinationDeg: 0, isAccurate: false })
      )
      await see(t('sunPath.compass.uncalibrated'))
      await shot('calibrate')
    },
  },
  {
    name: 'says which place it shows when location is denied',
    path: '/map',
    isPremium: true,
    here: { ...SYDNEY, name: 'Mrs Macquarie’s Chair, Royal Botanic Garden' },
    async walk({ page, t, tap, see, shot }) {
      await tap(t('map.sunPath'))
      await see(t('common.useLocation'))
      await look(page, 'ArrowRight', 2)
      await shot('no-location')
    },
  },
  {
    name: 'explains a refused camera',
    ...STANDING_IN_INNSBRUCK,
    async walk({ page, t, tap, see, shot }) {
      await see(t('map.sunPathShort'))
      await page.evaluate(() => (window.rimlightServices.camera.permission = 'denied'))
      await tap(t('map.sunPath'))
      await see(t('sunPath.noCamera.title'))
      await shot('no-camera')
    },
  },
]
