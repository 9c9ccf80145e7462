import { requireNativeModule } from 'expo'

const native = requireNativeModule('RimlightGlance')

/** The folder that widgets, voice and the watch read. docs/glance.md describes its files. */
export const glance = {
  /** A file's text, or null if there is none. */
  read: (file) => native.readFile(file),

  /** Atomic: a reader sees the old text or the new, never part of one. */
  write: (file, text) => native.writeFile(file, text),

  /** Deletes every file but these, then brings widgets, shortcuts, countdown and watch up to date. */
  announce: (files) => native.announce(files),
}
