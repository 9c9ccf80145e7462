<resources>
  <string name="app_name" translatable="false">Rimlight</string>
  <string name="tile_description">The countdown to the next light, the day’s timeline and the sky score.</string>
  <string name="open_on_phone">Open the app on your phone to send the times here.</string>
</resources>
