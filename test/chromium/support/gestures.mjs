const TRIES = 5
const EFFECT_TIMEOUT_MS = 6000

/**
 * Makes a gesture until its `text` shows. Playwright waits for an element to be ready before it
 * clicks it, but cannot do that for a gesture at a position.
 */
export async function repeatUntilSeen(page, text, gesture) {
  const effect = page.getByText(text).filter({ visible: true }).first()

  for (let attempt = 1; ; attempt++) {
    await gesture()
    try {
      return await effect.waitFor({ timeout: EFFECT_TIMEOUT_MS })
    } catch (error) {
      if (attempt === TRIES) throw error
      await page.mouse.up()
    }
  }
}

/** Drags between two `[x, y]` points, and keeps the finger down. */
export async function dragAndHold(page, from, to) {
  await page.mouse.move(...from)
  await page.mouse.down()
  await page.mouse.move(...to, { steps: 10 })
}
