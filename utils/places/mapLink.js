const DEGREES = '(-?\\d+(?:\\.\\d+)?)'
// What follows tells a pair from the start of an address, such as "12, 5th Avenue".
const PAIR = `${DEGREES},\\+?${DEGREES}(?=$|[\\s,;&?/#(]|\\+\\()`

// A link may hold both a pin and the middle of the view, so the pins come first.
const PATTERNS = [
  `!8m2!3d${DEGREES}!4d${DEGREES}(?!.*!8m2!3d)`,
  `[?&]m?lat=${DEGREES}&m?(?:lon|lng)=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|center)=${PAIR}`,
  `/@${PAIR}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
  `[?&]cp=${DEGREES}~${DEGREES}`,
  // "geo:0,0?q=…" stands for an address, not for a point in the Atlantic.
  `geo: ?(?!0,0\\?q=)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'))

export function isLink(text) {
  return /\b(https?:\/\/|www\.|geo:)/i.test(text)
}

/** The position in a `geo:` link or one from a web map. Null if it has none, as in a short link. */
export function positionInLink(text) {
  const link = text
    .replace(/%2C|, /gi, ',')
    .replace(/%7E/gi, '~')
    .replace(/%20/g, '+')
  const match = PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean)
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null
}
