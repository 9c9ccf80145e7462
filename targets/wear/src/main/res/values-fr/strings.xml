<resources>
  <string name="tile_description">Le compte à rebours, la frise du jour et la note du ciel.</string>
  <string name="open_on_phone">Ouvrez l’appli sur votre téléphone pour recevoir les horaires.</string>
</resources>
