// These run in one process, so that the core is compiled once.

import './kotlin/countdown.mjs'
import './kotlin/files.mjs'
import './kotlin/references.mjs'
import './kotlin/schedule.mjs'
import './kotlin/voice.mjs'
import './kotlin/watch.mjs'
import { runLines } from './kotlin/runner.mjs'
import { testParity } from './support/parity.mjs'

testParity((input) => runLines('parity', input))
