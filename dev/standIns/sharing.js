import { captureRef } from 'react-native-view-shot'

// view-shot's browser build finds a font's baseline with an image, which Tailwind makes a block.
document.head.append(
  Object.assign(document.createElement('style'), {
    textContent: 'body > div > img { display: inline }',
  })
)

// It also ignores `object-fit`, and would stretch the photo.
function cropByHand(image) {
  const frame = image.offsetParent.getBoundingClientRect()
  const scale = Math.max(frame.width / image.naturalWidth, frame.height / image.naturalHeight)
  const [width, height] = [image.naturalWidth * scale, image.naturalHeight * scale]
  Object.assign(image.style, {
    width: `${width}px`,
    height: `${height}px`,
    maxWidth: 'none',
    left: `${(frame.width - width) / 2}px`,
    top: `${(frame.height - height) / 2}px`,
  })
}

/** A download stands in for the share sheet. */
export const sharing = {
  async shareView(view, size) {
    view.querySelectorAll('img').forEach(cropByHand)
    const href = await captureRef(view, { ...size, format: 'png', result: 'data-uri' })
    Object.assign(document.createElement('a'), { href, download: 'Rimlight.png' }).click()
  },
}
