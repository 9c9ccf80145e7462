<resources>
  <string name="tile_description">La cuenta atrás, la línea del día y la nota del cielo.</string>
  <string name="open_on_phone">Abre la app en el teléfono para recibir aquí las horas.</string>
</resources>
