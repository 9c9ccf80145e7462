/** Joins the parts that are there, and leaves out the empty ones. */
export function joined(parts, separator) {
  return parts.filter(Boolean).join(separator)
}
