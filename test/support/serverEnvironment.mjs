// For a Jest test of the app's real clients against the real server. Such a test names this file
// in a `@jest-environment` docblock, and gets `startServer` as a global.

import { TestEnvironment } from 'jest-environment-node'

import { startServer } from './server.mjs'

export default class ServerEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    this.global.startServer = startServer
  }
}
