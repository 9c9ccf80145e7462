export default {
  title: 'Sun Path',
  overlay: 'The sun’s path over the camera’s view. The sun now: {{position}}',
  now: 'Now {{time}}',
  dragHint: 'Drag to line it up with the real sun',
  moveLeft: 'Move the path left',
  moveRight: 'Move the path right',
  reset: 'Moved {{degrees}}° · Reset',
  cameraFailed: 'The camera could not start. The path still follows your phone.',
  compass: {
    uncalibrated:
      'The compass needs calibrating. Move your phone in a figure of eight, away from metal and magnets.',
    magnetic: 'True north is not known yet, so the path may be several degrees out.',
  },
  fix: {
    denied: 'Without your location, this is the sun over {{place}}, from magnetic north.',
    unavailable: 'Your phone could not find its position, so this is the sun over {{place}}.',
  },
  asking: {
    title: 'See where the sun will go',
    message:
      'The camera and motion sensors lay its path over your view. Never look straight at the sun.',
  },
  noCamera: {
    title: 'The camera is off for Rimlight',
    message: 'Allow it in Settings to see the sun’s path over your view. Nothing is recorded.',
  },
  noMotion: {
    title: 'Motion is off for Rimlight',
    message: 'Allow Motion & Fitness in Settings, so that the path follows as you turn your phone.',
  },
  noSensors: {
    title: 'This phone cannot tell where it points',
    message: 'Sun Path needs a compass and a gyroscope. The Map shows the same directions.',
  },
}
