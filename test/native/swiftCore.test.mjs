// The core is compiled once for all of its tests, so they are declared from this one file.

import { after, before, describe } from 'node:test'

import { testParity } from './support/parity.mjs'
import { runLines, startRunner, stopRunner } from './support/swiftRunner.mjs'
import { testAutomaticCountdown } from './swiftCore/automaticCountdown.mjs'
import { testCountdown, testCountdownByVoice } from './swiftCore/countdown.mjs'
import { testWatchCopy } from './swiftCore/watchCopy.mjs'
import { testWidgetSchedule } from './swiftCore/widgetSchedule.mjs'

describe('the Swift core', () => {
  before(startRunner)
  after(stopRunner)

  testParity(runLines)
  describe('a countdown that the user starts', testCountdown)
  describe('asked by voice to start the countdown', testCountdownByVoice)
  describe('the automatic countdown', testAutomaticCountdown)
  describe('a widget’s timeline', testWidgetSchedule)
  describe('the watch’s copy of the glance', testWatchCopy)
})
