import type { sos as english } from '../en/sos';

export const sos: typeof english = {
  ownAlerts: 'Tus alertas',
  noOwnAlerts: 'No has enviado ninguna alerta.',
  testLabel: 'PRUEBA',
  testNotice: 'Es una alerta de prueba. No envía SMS ni hace sonar la alarma.',
  lateDelivery:
    'Llegó con {{duration}} de retraso. Activada: {{triggerTime}}. Recibida: {{receiptTime}}.',
  card: {
    title: 'Emergencia',
    hint: 'Avisa a seguridad ahora.',
    buttonHint: 'Avisa a seguridad ahora. El botón de volumen está activado.',
    countdownHint:
      'Toca para avisar a seguridad y compartir tu ubicación. Tienes 5 segundos para cancelar.',
    activeHint: 'Tu SOS está activo. Toca para seguirlo.',
  },
  phases: {
    countdown: { title: 'Enviando SOS', message: 'Cancela ahora si lo tocaste por error.' },
    queued: {
      title: 'Aún no se entrega',
      message: 'Lo intentamos cada 10 segundos. Si puedes, llama para pedir ayuda.',
    },
    rejected: {
      title: 'El SOS no se entregó',
      message: 'Tu alerta no fue aceptada. Llama ahora para pedir ayuda.',
    },
    open: { title: 'Alerta enviada', message: 'Esperando a que alguien responda' },
    acknowledged: { title: 'Alerta enviada', message: '{{name}} ya vio tu alerta' },
    en_route: { title: 'Alerta enviada', message: '{{name}} va en camino' },
    resolved: { title: 'Alerta resuelta', message: 'Tu ubicación ya no se comparte.' },
    cancelled: { title: 'Alerta cancelada', message: 'Tu ubicación ya no se comparte.' },
  },
  statuses: {
    open: 'Abierta',
    acknowledged: 'En atención',
    en_route: 'En camino',
    resolved: 'Resuelta',
    cancelled: 'Cancelada',
  },
  triggers: { button: 'Botón del teléfono', screen: 'Desde la app' },
  timeline: {
    delivered: 'Entregada',
    triggeredAt: 'activada a las {{time}}',
    reopened: 'Enviada de nuevo',
  },
  position: {
    title: 'Tu ubicación',
    sharing: 'Compartiendo tu ubicación',
    live: 'En vivo',
    queued: 'Se envía junto con la alerta.',
    searching: 'Seguimos buscándola. Se envía en cuanto aparezca.',
    unavailable: 'Ubicación no disponible',
    deniedHint: 'Permite la ubicación para que seguridad te encuentre.',
    accuracyAndAge: 'Precisión de {{distance}} · actualizada {{time}}',
    age: 'Actualizada {{time}}',
    map: 'Mapa con la ubicación de la alerta',
  },
  coverage: {
    nobody: 'Nadie más aquí puede recibir alertas SOS en la app. Llama ahora para pedir ayuda.',
    administrationOnly:
      'No hay personal de seguridad en la app. Solo se avisó a la administración.',
    noSms: 'No se envió SMS: no hay un teléfono de guardia configurado para recibirlo.',
  },
  cancel: {
    falseAlarm: 'Cancelar: falsa alarma',
    test: 'Terminar la prueba',
    title: '¿Cancelar tu alerta?',
    message: 'Tu ubicación deja de compartirse. Seguridad aún puede confirmar que estés bien.',
    queued: 'Avisaremos a seguridad en cuanto tengas conexión.',
  },
  actions: {
    acknowledge: 'Atender',
    enRoute: 'Voy en camino',
    resolve: 'Resolver',
    dismiss: 'Descartar',
    reassign: 'Reasignar',
    openIncident: 'Abrir un incidente',
    repeat: 'Avisar de nuevo a seguridad',
    callSecurity: 'Seguridad',
    callNumber: 'Llamar {{number}}',
    callSender: 'Llamar a {{name}}',
  },
  alarm: {
    view: 'Ver alerta',
    silence: 'Silenciar la alarma',
    more_one: '{{count}} alerta más',
    more_other: '{{count}} alertas más',
  },
  console: {
    title: 'Consola SOS',
    figure: 'Alertas SOS',
    openCount_one: '{{count}} alerta abierta',
    openCount_other: '{{count}} alertas abiertas',
    connection: { connected: 'en vivo', connecting: 'conectando', disconnected: 'sin conexión' },
    disconnected: 'Se perdió la conexión en vivo. Buscamos alertas cada 15 segundos.',
    emptyTitle: 'Todo en orden',
    emptyMessage: 'Una alerta nueva aparece aquí al instante y hace sonar la alarma.',
    noOnDutyPhone: 'No hay teléfono de guardia, así que las alertas no envían SMS.',
    responder: '{{name}} la está atendiendo',
    recent: 'Últimos 7 días',
    ownEmergency: '¿Tú necesitas ayuda?',
  },
  statistics: { alerts: 'Alertas', responseTime: 'En responder', responders: 'Reciben SOS' },
  resolve: {
    title: 'Resolver alerta',
    note: '¿Qué pasó?',
    noteHint: 'Quien envió la alerta puede leer esta nota.',
  },
  detail: {
    title: 'Alerta SOS',
    phone: 'Teléfono',
    coordinates: 'Coordenadas',
    responder: 'Responsable',
    responseTime: 'Tiempo de respuesta',
    alertedCount: 'Personas avisadas',
    sms: 'SMS a la guardia',
  },
  smsStatuses: {
    pending: 'Aún no se envía',
    sent: 'Enviado',
    unavailable: 'Sin configurar',
    skipped: 'No fue necesario',
  },
  history: {
    title: 'Historial SOS',
    filters: { all: 'Todas', resolved: 'Resueltas', cancelled: 'Canceladas' },
    empty: 'No hay alertas aquí. Cada una se guarda con su tiempo de respuesta.',
    responseTime: 'atendida en {{duration}}',
  },
  settings: {
    title: 'Ajustes de SOS',
    summary: 'Permisos y alerta de prueba',
    explanationLabel: 'Cómo funciona',
    volumeButton: {
      title: 'Pide ayuda sin desbloquear',
      explanation:
        'Usa el botón de bajar volumen para avisar a seguridad al instante y compartir tu ubicación. El teléfono vibra y no hace ruido.',
      toggle: 'SOS con bajar volumen',
      on: 'El botón de volumen está activado',
      off: 'El botón de volumen está desactivado',
      limit:
        'La pantalla debe estar encendida, aunque siga bloqueada. Si está apagada, presiona primero el botón de encendido. No funciona mientras suena una llamada.',
    },
    appIntent: {
      title: 'Pide ayuda con un atajo',
      explanation:
        'En la Configuración del iPhone, asigna el atajo “Enviar SOS” de Gatefold al botón de acción o a Toque posterior. También puedes pedírselo a Siri. Avisa a seguridad al instante.',
      toggle: 'Atajo de SOS',
      on: 'El atajo está activado',
      off: 'El atajo está desactivado',
      limit:
        'El iPhone no deja que las apps usen los botones de volumen. El atajo abre Gatefold, así que debes desbloquear el teléfono.',
    },
    unsupported: {
      title: 'Usa el botón rojo de SOS',
      explanation:
        'Está en Inicio y te da 5 segundos para cancelar. La app de Android también avisa con el botón de bajar volumen, y un iPhone con iOS 16 o posterior, con un atajo.',
    },
    service: 'Servicio de accesibilidad',
    serviceOn: 'Activo',
    serviceOff: 'Apagado',
    serviceHint:
      'Activa Gatefold en los ajustes de accesibilidad. Si aparece en gris, elige primero “Permitir configuración restringida” en la información de la app.',
    openSystemSettings: 'Abrir ajustes de accesibilidad',
    pattern: 'Cómo presionar',
    patterns: { triplePress: '3 veces en 2 s', longPress: 'Mantener 2 s' },
    organization: 'Enviar la alerta a',
    consent: {
      title: '¿Permitir el servicio de accesibilidad?',
      message:
        'Gatefold usa el servicio de accesibilidad de Android solo para detectar cuándo presionas el botón de bajar volumen, incluso con la app cerrada. No lee tu pantalla ni lo que escribes, y no guarda ni comparte tus pulsaciones.\n\nCuando activas un SOS, tu nombre, teléfono, {{term.unit}} y ubicación se envían a seguridad y a la administración. Tu ubicación se comparte en segundo plano hasta que termina la alerta.',
      agree: 'Acepto',
    },
    permissions: 'Lo que necesita el SOS',
    granted: 'Listo',
    sendTest: 'Enviar alerta de prueba',
  },
  permissions: {
    notifications: { title: 'Notificaciones', reason: 'Para mostrarte si tu alerta llegó' },
    location: { title: 'Ubicación precisa', reason: 'Para que seguridad te encuentre' },
    backgroundLocation: {
      title: 'Ubicación todo el tiempo',
      reason: 'Para encontrarte con el teléfono bloqueado',
    },
    batteryExemption: {
      title: 'Batería sin restricciones',
      reason: 'Para que el teléfono no detenga la alerta',
    },
  },
  errors: {
    sos_already_acknowledged: '{{name}} ya está atendiendo esta alerta.',
    sos_closed: 'Esta alerta ya está cerrada.',
    sos_responder_invalid: 'Elige a alguien que atienda alertas y que no haya enviado esta.',
  },
  notifications: {
    raised: { title: 'SOS: {{sender}}', body: 'Necesita ayuda ahora.' },
    reopened: { title: 'SOS de nuevo: {{sender}}', body: 'Sigue necesitando ayuda.' },
    escalated: {
      title: 'SOS sin respuesta: {{sender}}',
      body: 'Nadie ha atendido esta alerta todavía.',
    },
    reassigned: { title: 'Te asignaron un SOS', body: '{{sender}} necesita ayuda.' },
    cancelled: {
      title: 'SOS cancelado: {{sender}}',
      body: 'Quien lo envió lo canceló como falsa alarma. Confirma que esté bien.',
    },
    test_raised: {
      title: 'Alerta de prueba: {{sender}}',
      body: 'Es solo una prueba. Nadie necesita ayuda.',
    },
    no_responder: {
      title: 'Un SOS no llegó a nadie de seguridad',
      body: '{{sender}} pidió ayuda. Asigna a alguien el rol de Seguridad o Supervisor.',
    },
    no_on_duty_phone: {
      title: 'Un SOS no envió SMS',
      body: '{{sender}} pidió ayuda. Agrega un teléfono de guardia en Ajustes.',
    },
  },
  audit: { reassigned: 'Asignó una alerta SOS a {{subject}}' },
};
