import { act, fireEvent, screen } from '@testing-library/react-native'

import { openApp, passTime, tap } from './app'

/** Opens the app on its Map tab, and returns its services with the fake map `page`. */
export async function openMap(options) {
  const services = await openApp(options)
  await tap('Map')
  return { ...services, page: services.MapView.pages[0] }
}

/** Has the fake map page send the app a message. */
export async function sayFrom(page, type, value) {
  act(() => page.say(type, value))
  await passTime()
}

/** Drags the slider of the screen in front. A screen reader has another way to it. */
export function slideTo(step) {
  const sliders = screen.getAllByTestId('slider', { includeHiddenElements: true })
  fireEvent(sliders.at(-1), 'valueChange', step)
}
