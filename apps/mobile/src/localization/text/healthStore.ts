import { translated } from '../translated';

export const healthStore = translated({
  en: {
    name: { appleHealth: 'Apple Health', healthConnect: 'Health Connect' },
    notConnected: 'Not connected',
    offer:
      'Send your care team the steps, sleep, heart rate, blood pressure, weight, glucose, temperature and oxygen in {{store}}, with no typing. Only the days of your care are read.',
    ownPhoneOnly: 'Connect only if this is your own phone.',
    connect: 'Connect to {{store}}',
    checkedAt: 'Last checked {{time}}',
    checkNow: 'Check now',
    stop: 'Disconnect',
    stopped: 'Disconnected. Earlier entries stay in your record.',
    noneFound: 'None found',
    deleted: 'Deleted',
    notAllowed: 'Not allowed',
    allowMore: 'Allow more kinds of reading',
    missing: 'Is something missing?',
    eachKind: 'Each kind of reading has to be allowed by itself.',
    denied: 'Mendalong is not allowed to read from {{store}}.',
    empty: 'Nothing was found in {{store}} for the days of your care. Access may be turned off.',
    howToAllow: {
      appleHealth:
        'On the first page of Settings, tap Privacy & Security, then Health, then Mendalong. Turn on what you want to share, and come back here.',
      healthConnect:
        'In Health Connect’s settings, tap App permissions, then Mendalong. Turn on what you want to share, and come back here.',
    },
    byHand: 'Log an entry by hand',
    failed: 'Not everything could be read from {{store}}. Nothing is lost. Please check again.',
    needsUpdate: '{{store}} has to be installed or updated first.',
    update: 'Open Google Play',
    unavailable: 'This phone does not have {{store}}.',
    warning: 'A reading from {{store}} needs your attention. {{reading}} ({{time}}).',
    seeAdvice: 'See what to do',
  },
  es: {
    name: { appleHealth: 'Salud de Apple', healthConnect: 'Health Connect' },
    notConnected: 'Sin conectar',
    offer:
      'Envíe a su equipo los pasos, el sueño, el pulso, la presión arterial, el peso, la glucosa, la temperatura y el oxígeno de {{store}}, sin escribir nada. Solo se leen los días de su atención.',
    ownPhoneOnly: 'Conecte solo si este teléfono es suyo.',
    connect: 'Conectar con {{store}}',
    checkedAt: 'Última consulta: {{time}}',
    checkNow: 'Consultar ahora',
    stop: 'Desconectar',
    stopped: 'Se ha desconectado. Los registros anteriores siguen en su historial.',
    noneFound: 'Sin datos',
    deleted: 'Eliminado',
    notAllowed: 'Sin permiso',
    allowMore: 'Permitir más tipos de medición',
    missing: '¿Falta algo?',
    eachKind: 'Cada tipo de medición necesita su propio permiso.',
    denied: 'Mendalong no tiene permiso para leer datos de {{store}}.',
    empty:
      'No se encontró nada en {{store}} para los días de su atención. Puede que el acceso esté desactivado.',
    howToAllow: {
      appleHealth:
        'En la primera página de Ajustes, toque Privacidad y seguridad, luego Salud y luego Mendalong. Active lo que quiera compartir y vuelva aquí.',
      healthConnect:
        'En los ajustes de Health Connect, toque Permisos de aplicaciones y luego Mendalong. Active lo que quiera compartir y vuelva aquí.',
    },
    byHand: 'Anotar un registro a mano',
    failed: 'No se pudo leer todo de {{store}}. No se ha perdido nada. Consulte de nuevo.',
    needsUpdate: 'Primero hay que instalar o actualizar {{store}}.',
    update: 'Abrir Google Play',
    unavailable: 'Este teléfono no tiene {{store}}.',
    warning: 'Una medición de {{store}} requiere su atención. {{reading}} ({{time}}).',
    seeAdvice: 'Ver qué hacer',
  },
});
