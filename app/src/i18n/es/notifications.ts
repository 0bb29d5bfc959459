import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notificaciones',
  all: 'Todas',
  unread: 'Sin leer',
  new: 'Nueva',
  markAllRead: 'Marcar todas como leídas',
  empty: 'Estás al día. Aquí aparece todo lo nuevo para ti.',
  closeBanner: 'Ocultar notificación',
  unknownTitle: 'Nueva notificación',
  unknownBody: 'Actualiza Gatefold para leerla.',
  denied:
    'Las notificaciones están desactivadas en este dispositivo. Podrías no enterarte de visitas o emergencias.',
  allow: 'Permitir',
  browserPermissionHint: 'Permítelo en los ajustes de este sitio, junto a la barra de direcciones.',
  settingsTitle: 'Ajustes de notificaciones',
  alwaysOn: 'Alertas SOS y solicitudes de caseta',
  alwaysOnHint: 'Siempre activas, porque alguien espera una respuesta.',
  modulesHeading: 'Avísame sobre',
  modulesHint: 'Lo que desactives sigue llegando a tu bandeja, sin aviso ni sonido.',
  channels: { general: 'Notificaciones', sos: 'Alertas SOS' },
  limits: {
    android:
      'Gatefold sigue conectado en segundo plano para avisarte. Por eso Android muestra un pequeño aviso permanente.',
    ios: 'Un iPhone solo recibe notificaciones mientras Gatefold está abierto. Las demás llegan cuando lo abres. Las alertas SOS también se envían por SMS al teléfono de guardia.',
    browser:
      'En el navegador, las notificaciones solo llegan mientras Gatefold está abierto en una pestaña.',
  },
};
