/** @jest-environment ./test/support/serverEnvironment.mjs */

import { refreshForecasts } from '../../../jobs/forecasts'
import { createApi } from '../../../services/api'
import { siteOf } from '../../../stores/sites'
import { sunEvent } from '../../../utils/sun/sunEvent'
import { datesFrom } from '../../../utils/time/dates'
import { dateAt } from '../../../utils/time/zones'
import { KIRITIMATI, LISBON, SAN_FRANCISCO } from '../../fixtures/places'

let server
beforeAll(async () => {
  server = await startServer()
})
afterAll(() => server.close())

test.each([LISBON, KIRITIMATI, SAN_FRANCISCO])(
  'the real server gives $name a score for every sunset of the next two weeks',
  async (place) => {
    await refreshForecasts({ api: createApi(server.url) }, [place])
    const dates = datesFrom(dateAt(Date.now(), place.timezone), 14)

    expect(dates.filter((date) => !sunEvent(siteOf(place), date, 'pm').sky)).toEqual([])
  }
)
