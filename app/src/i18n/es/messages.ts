import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  administration: 'Administración',
  subtitles: { member: 'Con la administración', administration: 'Buzón de la administración' },
  empty: {
    member: 'Aún no hay mensajes. Escríbele en privado a la administración.',
    administration:
      'Aún no hay mensajes. Aquí llega lo que los miembros escriben a la administración.',
    unread: 'No tienes mensajes sin leer.',
  },
  unread: 'Sin leer',
  unreadCount_one: '{{count}} conversación sin leer',
  unreadCount_other: '{{count}} conversaciones sin leer',
  ownExcerpts: { member: 'Tú: {{excerpt}}', administration: 'Administración: {{excerpt}}' },
  newThread: 'Nuevo mensaje',
  privacyNotice: 'Solo tú y la administración pueden leerlo. En una emergencia, usa SOS.',
  recipient: 'Para',
  subject: 'Asunto',
  message: 'Mensaje',
  composerPlaceholder: 'Escribe un mensaje',
  send: 'Enviar',
  sent: 'Enviado',
  seen: 'Visto',
  errors: { message_recipient_unavailable: 'Por ahora esta persona no puede recibir mensajes.' },
  notifications: {
    from_member: { title: '{{name}}: {{subject}}', body: '{{excerpt}}' },
    from_administration: { title: 'Administración: {{subject}}', body: '{{excerpt}}' },
  },
};
