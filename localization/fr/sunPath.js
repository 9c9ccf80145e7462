export default {
  title: 'Course du soleil',
  overlay: 'La course du soleil sur l’image de la caméra. Le soleil maintenant : {{position}}',
  now: 'Maintenant {{time}}',
  dragHint: 'Glissez pour l’aligner sur le vrai soleil',
  moveLeft: 'Décaler le tracé à gauche',
  moveRight: 'Décaler le tracé à droite',
  reset: 'Décalé de {{degrees}}° · Rétablir',
  cameraFailed: 'La caméra n’a pas pu démarrer. Le tracé suit tout de même votre téléphone.',
  compass: {
    uncalibrated:
      'La boussole doit être étalonnée. Dessinez un huit avec votre téléphone, loin du métal et des aimants.',
    magnetic: 'Le nord géographique est encore inconnu : le tracé peut dévier de plusieurs degrés.',
  },
  fix: {
    denied: 'Sans votre position, voici le soleil à {{place}}, d’après le nord magnétique.',
    unavailable: 'Votre téléphone n’a pas trouvé sa position : voici le soleil à {{place}}.',
  },
  asking: {
    title: 'Voyez où passera le soleil',
    message:
      'La caméra et les capteurs de mouvement tracent sa course devant vous. Ne regardez jamais le soleil en face.',
  },
  noCamera: {
    title: 'Rimlight n’a pas accès à la caméra',
    message:
      'Autorisez-la dans les réglages pour voir la course du soleil devant vous. Rien n’est enregistré.',
  },
  noMotion: {
    title: 'Rimlight n’a pas accès aux mouvements',
    message:
      'Autorisez Mouvements et forme dans les réglages, pour que le tracé suive votre téléphone.',
  },
  noSensors: {
    title: 'Ce téléphone ne sait pas où il pointe',
    message: 'Il faut une boussole et un gyroscope. La carte montre les mêmes directions.',
  },
}
