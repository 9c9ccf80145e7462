import { captureRef } from 'react-native-view-shot'

// view-shot's browser build ignores `object-fit`, and would stretch the photo.
function cropByHand(image) {
  const frame = image.parentElement.getBoundingClientRect()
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
