export default {
  title: 'Widgets y voz',
  lockScreen: 'Pantalla de bloqueo',
  unlock: 'Desbloquear los widgets',
  howTo: {
    title: 'Cómo añadirlos',
    ios: {
      home: {
        name: 'Pantalla de inicio',
        steps:
          'Mantén pulsada la pantalla de inicio, toca Editar, luego Añadir widget, y elige Rimlight. Edita el widget para elegir un Lugar.',
      },
      lock: {
        name: 'Pantalla de bloqueo',
        steps:
          'Mantén pulsada la pantalla de bloqueo, toca Personalizar y luego encima o debajo del reloj.',
      },
      control: {
        name: 'Centro de control',
        steps: 'Abre el centro de control, toca +, luego Añadir un control, y busca Rimlight.',
      },
      watch: {
        name: 'Apple Watch',
        steps: 'Instala Rimlight desde la app Watch y añádelo a una esfera. Es gratis.',
      },
    },
    android: {
      home: {
        name: 'Pantalla de inicio',
        steps:
          'Mantén pulsada la pantalla de inicio, toca Widgets y arrastra uno de Rimlight. Después elige su lugar.',
      },
      lock: {
        name: 'Pantalla de bloqueo',
        steps:
          'Si tu teléfono admite widgets en la pantalla de bloqueo, los de Rimlight están en la lista.',
      },
      control: {
        name: 'Ajustes rápidos',
        steps: 'Desliza dos veces hacia abajo, toca el lápiz y coloca el recuadro de Rimlight.',
      },
      watch: {
        name: 'Wear OS',
        steps: 'Instala Rimlight en el reloj y añade su tarjeta. Es gratis.',
      },
    },
  },
  countdown: {
    title: 'Cuenta atrás',
    row: 'Cuenta atrás en la pantalla de bloqueo',
    auto: 'Iniciarla cada tarde',
    note: {
      ios: 'Aparece una hora antes de la hora dorada donde estés. Antes de iOS 26 solo puede iniciarse al abrir Rimlight.',
      android: 'Aparece como notificación una hora antes de la hora dorada donde estés.',
    },
  },
  ask: {
    title: {
      ios: 'Pregunta a Siri',
      android: 'Hacer una pregunta',
    },
    note: {
      ios: 'Toca una frase para oír la respuesta. En Atajos, cada una puede referirse a un Lugar.',
      android:
        'Mantén pulsado el icono de Rimlight, elige Hacer una pregunta y habla. Añade «en» y el nombre de un Lugar para preguntar por él. Con el Asistente de Google, di «abre puesta de sol en Rimlight». Toca una frase para oír la respuesta.',
    },
    quoted: '«{{phrase}}»',
  },
  phrases: {
    ios: {
      sunset: 'A qué hora se pone el sol en Rimlight',
      sunrise: 'A qué hora sale el sol en Rimlight',
      goldenHour: 'Cuándo es la hora dorada en Rimlight',
      untilSunset: 'Cuánto falta para la puesta de sol en Rimlight',
      untilGoldenHour: 'Cuánto falta para la hora dorada en Rimlight',
      skyTonight: 'Cómo estará el cielo esta tarde en Rimlight',
      skyMorning: 'Cómo estará el cielo al amanecer en Rimlight',
      bestSpot: 'Cuál es el mejor Lugar esta tarde en Rimlight',
      countdown: 'Inicia la cuenta atrás en Rimlight',
    },
    android: {
      sunset: '¿A qué hora se pone el sol?',
      sunrise: '¿A qué hora sale el sol?',
      goldenHour: '¿Cuándo es la hora dorada?',
      untilSunset: '¿Cuánto falta para la puesta de sol?',
      untilGoldenHour: '¿Cuánto falta para la hora dorada?',
      skyTonight: '¿Cómo estará el cielo esta tarde?',
      skyMorning: '¿Cómo estará el cielo mañana por la mañana?',
      bestSpot: '¿Cuál es el mejor Lugar esta tarde?',
      countdown: 'Inicia la cuenta atrás',
    },
  },
  names: {
    nextLight: 'Próxima luz',
    sky: 'Cielo',
    sunTracker: 'Recorrido del sol',
  },
  speak: 'Leer el resumen en voz alta',
  stopSpeaking: 'Dejar de leer',
}
