export default {
  title: 'Widgets & voice',
  lockScreen: 'Lock screen',
  unlock: 'Unlock widgets',
  howTo: {
    title: 'How to add them',
    ios: {
      home: {
        name: 'Home Screen',
        steps:
          'Touch and hold the Home Screen, tap Edit, then Add Widget, and choose Rimlight. Edit the widget to pick a Spot.',
      },
      lock: {
        name: 'Lock Screen',
        steps: 'Touch and hold the Lock Screen, tap Customise, then tap above or below the clock.',
      },
      control: {
        name: 'Control Centre',
        steps: 'Open Control Centre, tap +, then Add a Control, and search for Rimlight.',
      },
      watch: {
        name: 'Apple Watch',
        steps:
          'Install Rimlight from the Watch app, then add it to a watch face. This one is free.',
      },
    },
    android: {
      home: {
        name: 'Home screen',
        steps:
          'Touch and hold the home screen, tap Widgets, and drag one out from Rimlight. Then pick its place.',
      },
      lock: {
        name: 'Lock screen',
        steps: 'If your phone has lock screen widgets, Rimlight’s are in the same list.',
      },
      control: {
        name: 'Quick Settings',
        steps: 'Swipe down twice, tap the pencil, and drag Rimlight’s tile into place.',
      },
      watch: {
        name: 'Wear OS',
        steps: 'Install Rimlight on the watch, then add its tile. This one is free.',
      },
    },
  },
  countdown: {
    title: 'Live countdown',
    row: 'Countdown on the lock screen',
    auto: 'Start it every evening',
    note: {
      ios: 'It appears an hour before golden hour where you are. Before iOS 26 it can start only when you open Rimlight.',
      android: 'It appears as a notification an hour before golden hour where you are.',
    },
  },
  ask: {
    title: {
      ios: 'Ask Siri',
      android: 'Ask Rimlight',
    },
    note: {
      ios: 'Tap a phrase to hear its answer. In Shortcuts, each can be set to a Spot.',
      android:
        'Touch and hold Rimlight’s icon, choose Ask Rimlight and speak. Add “at” and a Spot’s name to ask about it. With Google Assistant, say “open sunset on Rimlight”. Tap a phrase here to hear its answer.',
    },
    quoted: '“{{phrase}}”',
  },
  phrases: {
    ios: {
      sunset: 'When is sunset in Rimlight',
      sunrise: 'When is sunrise in Rimlight',
      goldenHour: 'When is golden hour in Rimlight',
      untilSunset: 'How long until sunset in Rimlight',
      untilGoldenHour: 'How long until golden hour in Rimlight',
      skyTonight: 'How is the sky tonight in Rimlight',
      skyMorning: 'How is the sky tomorrow morning in Rimlight',
      bestSpot: 'Which Spot is best tonight in Rimlight',
      countdown: 'Start the countdown in Rimlight',
    },
    android: {
      sunset: 'When is sunset?',
      sunrise: 'When is sunrise?',
      goldenHour: 'When is golden hour?',
      untilSunset: 'How long until sunset?',
      untilGoldenHour: 'How long until golden hour?',
      skyTonight: 'How is the sky tonight?',
      skyMorning: 'How is the sky tomorrow morning?',
      bestSpot: 'Which Spot is best tonight?',
      countdown: 'Start the countdown',
    },
  },
  names: {
    nextLight: 'Next light',
    sky: 'Sky',
    sunTracker: 'Sun tracker',
  },
  speak: 'Read the report aloud',
  stopSpeaking: 'Stop reading',
}
