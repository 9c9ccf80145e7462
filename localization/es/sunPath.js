export default {
  title: 'Trayectoria solar',
  overlay: 'La trayectoria del sol sobre la imagen de la cámara. El sol ahora: {{position}}',
  now: 'Ahora {{time}}',
  dragHint: 'Arrastra para alinearla con el sol real',
  moveLeft: 'Mover la trayectoria a la izquierda',
  moveRight: 'Mover la trayectoria a la derecha',
  reset: 'Movida {{degrees}}° · Restablecer',
  cameraFailed: 'No se ha podido iniciar la cámara. La trayectoria sigue igualmente a tu teléfono.',
  compass: {
    uncalibrated:
      'Hay que calibrar la brújula. Dibuja un ocho con el teléfono, lejos de metales e imanes.',
    magnetic: 'Aún no se conoce el norte geográfico: la trayectoria puede desviarse varios grados.',
  },
  fix: {
    denied: 'Sin tu ubicación, este es el sol en {{place}}, según el norte magnético.',
    unavailable: 'Tu teléfono no ha encontrado su posición, así que este es el sol en {{place}}.',
  },
  asking: {
    title: 'Mira por dónde pasará el sol',
    message:
      'La cámara y los sensores de movimiento trazan su trayectoria ante ti. Nunca mires directamente al sol.',
  },
  noCamera: {
    title: 'Rimlight no tiene acceso a la cámara',
    message: 'Permítelo en Ajustes para ver la trayectoria del sol ante ti. No se graba nada.',
  },
  noMotion: {
    title: 'Rimlight no tiene acceso al movimiento',
    message:
      'Permite el acceso al movimiento en Ajustes para que la trayectoria siga a tu teléfono.',
  },
  noSensors: {
    title: 'Este teléfono no sabe hacia dónde apunta',
    message: 'Hacen falta una brújula y un giroscopio. El mapa muestra las mismas direcciones.',
  },
}
