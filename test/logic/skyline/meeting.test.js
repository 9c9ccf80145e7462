import { skylineMeeting } from '../../../utils/skyline/meeting'
import { meetingText, momentText } from '../../../utils/skyline/text'
import { dayTrack, directSunMs } from '../../../utils/skyline/track'
import { visibleTimes } from '../../../utils/sun/visibleTimes'
import { MINUTE_MS, roundToMinute } from '../../../utils/time/units'
import { ENGLISH, plain } from '../../fixtures/formats'
import { DEEP_GORGE, FLAT, horizonOf, SUMMIT, WESTERN_RIDGE } from '../../fixtures/horizons'
import { INNSBRUCK, LONGYEARBYEN, REYKJAVIK, TROMSO } from '../../fixtures/places'

const EQUINOX = '2027-09-23'
const RING_OF_HILLS = horizonOf(() => 8)

function reading(place, horizon, date, side) {
  const site = { place, horizon }
  const { time, words, detail } = meetingText(site, skylineMeeting(site, date, side), ENGLISH)
  return plain(`${time ?? words}. ${detail}`)
}

test.each(
  [
    [INNSBRUCK, WESTERN_RIDGE, EQUINOX, 'pm', '18:15. The hills take it 56 min early'],
    [INNSBRUCK, FLAT, EQUINOX, 'pm', '19:11. Open horizon'],
    [INNSBRUCK, SUMMIT, EQUINOX, 'am', '06:53. 9 min earlier from this height'],
    [INNSBRUCK, null, EQUINOX, 'pm', '19:11. Official time, over level ground'],
    [INNSBRUCK, DEEP_GORGE, EQUINOX, 'pm', 'Behind the hills all day. At its highest, 2° under'],
    [REYKJAVIK, FLAT, '2027-06-21', 'pm', '00:04 +1. Open horizon'],
    [TROMSO, SUMMIT, '2027-05-15', 'pm', 'In view all night'],
    [TROMSO, RING_OF_HILLS, '2027-06-21', 'pm', 'The hills hide the midnight sun'],
    [TROMSO, SUMMIT, '2027-11-30', 'am', 'Seen only from this height'],
    [LONGYEARBYEN, FLAT, '2027-06-21', 'pm', 'Sun does not set. Next sunset'],
    [LONGYEARBYEN, null, '2027-12-21', 'am', 'Sun does not rise. Next sunrise 16 February'],
  ].map(([place, horizon, date, side, text]) => ({ place, horizon, date, side, text }))
)('$place.name can read "$text"', ({ place, horizon, date, side, text }) => {
  expect(reading(place, horizon, date, side)).toContain(text)
})

test.each([
  ['18:00', 'Sun in view'],
  ['18:40', 'Behind the hills'],
  ['19:30', 'Below the horizon'],
])('under a ridge, %s reads "%s"', (time, label) => {
  const site = { place: INNSBRUCK, horizon: WESTERN_RIDGE }

  expect(momentText(site, Date.parse(`${EQUINOX}T${time}+02:00`), ENGLISH).label).toBe(label)
})

test('direct sun lasts from the visible sunrise shown to the visible sunset shown', () => {
  const { visibleSunrise, visibleSunset } = visibleTimes(INNSBRUCK, EQUINOX, WESTERN_RIDGE)

  expect(directSunMs(dayTrack(INNSBRUCK, EQUINOX), WESTERN_RIDGE)).toBe(
    roundToMinute(visibleSunset) - roundToMinute(visibleSunrise)
  )
})

test('direct sun leaves out the half hour behind a peak at noon', () => {
  const track = dayTrack(INNSBRUCK, EQUINOX)
  const peak = horizonOf((azimuth) => (Math.abs(azimuth - 180) <= 5 ? 45 : 0))

  expect((directSunMs(track, FLAT) - directSunMs(track, peak)) / MINUTE_MS).toBeCloseTo(30, -0.5)
})
