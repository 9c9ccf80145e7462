import { once } from 'node:events'
import { createServer } from 'node:http'

import { createApi } from '../../../services/api'
import { createHttp } from '../../../services/http'
import { LONDON } from '../../fixtures/places'
import { GREAT_80 } from '../../fixtures/skies'

const NOON = '2027-03-20T12:00:00.000Z'
const forecastOf = (readings) => ({ fetchedAt: NOON, hours: [{ time: NOON, ...readings }] })

let server
afterEach(() => server?.close())

async function backendSaying(body, status = 200) {
  const asked = []
  server = createServer((request, response) => {
    asked.push(request.url)
    response.writeHead(status, { connection: 'close' }).end(JSON.stringify(body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { asked, api: createApi(`http://127.0.0.1:${server.address().port}`) }
}

test('a forecast is asked for with the position rounded to 0.01°', async () => {
  const { api, asked } = await backendSaying(forecastOf(GREAT_80))
  await api.forecast(LONDON, '2027-03-20', 16)

  expect(asked).toEqual(['/forecast?lat=51.51&lon=-0.13&date=2027-03-20&days=16'])
})

test('a town is asked for with the position rounded to 0.01°', async () => {
  const { api, asked } = await backendSaying([])
  await api.nearestTown(LONDON)

  expect(asked).toEqual(['/geocode?lat=51.51&lon=-0.13'])
})

test.each([
  ["a hotel's sign-in page", '<html>Welcome</html>'],
  ['nothing', null],
  ['no hours', { fetchedAt: NOON }],
  ['cloud cover of 900%', forecastOf({ ...GREAT_80, lowCloud: 900 })],
  ['a word for a number', forecastOf({ ...GREAT_80, humidity: 'damp' })],
])('a forecast with %s is refused', async (_, body) => {
  const { api } = await backendSaying(body)

  await expect(api.forecast(LONDON, '2027-03-20', 1)).rejects.toThrow(/Invalid/)
})

test('no terrain is an answer, not a failure', async () => {
  const { api } = await backendSaying({ message: 'No terrain here' }, 404)

  expect(await api.horizon(LONDON)).toBeNull()
})

test('a backend gets 10 s to answer', () => {
  expect(createHttp('http://127.0.0.1').defaults.timeout).toBe(10000)
})
