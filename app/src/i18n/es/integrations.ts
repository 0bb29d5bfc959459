import type { integrations as english } from '../en/integrations';

export const integrations: typeof english = {
  subtitle: 'Lectores, cámaras y otros sistemas',
  empty:
    'No hay equipos conectados. Registra un lector, una cámara u otro sistema para obtener su clave.',
  integration: 'Integración',
  newIntegration: 'Nueva integración',
  editIntegration: 'Editar integración',
  namePlaceholder: 'Lector del vestíbulo',
  accessPointHint:
    'Se necesita si el equipo abre una puerta o una pluma. Los puntos se agregan en Accesos.',
  register: 'Registrar y ver la clave',
  apiKey: 'Clave de API',
  copyKey: 'Copiar clave',
  keyShownOnce:
    'Esta clave solo se muestra una vez. Cópiala ahora y dásela a quien instala el equipo.',
  server: 'Servidor',
  lastSeen: 'Última conexión',
  never: 'Nunca',
  registeredAt: 'Registro',
  rotate: 'Cambiar clave',
  rotateTitle: '¿Cambiar la clave?',
  rotateMessage: '{{name}} dejará de funcionar hasta que tenga la clave nueva.',
  revoke: 'Revocar clave',
  revokeTitle: '¿Revocar la clave?',
  revokeMessage: '{{name}} se desconecta de forma definitiva. Sus eventos se conservan.',
  revoked: 'Clave revocada',
  eventLog: 'Eventos',
  emptyLog: 'Aún no se recibe nada de este equipo.',
  types: {
    card_reader: 'Lector de tarjetas',
    plate_camera: 'Cámara de placas',
    qr_reader: 'Lector QR',
    sensor: 'Sensor',
    other: 'Otro sistema',
  },
  statuses: { active: 'Activa', unused: 'Sin usar', revoked: 'Revocada' },
  errors: {
    api_key_taken: 'Esta clave ya está en uso. Inténtalo de nuevo.',
    integration_revoked: 'Una integración revocada no se puede cambiar.',
  },
  audit: {
    registered: 'Registró la integración {{name}}',
    updated: 'Cambió la integración {{name}}',
    key_rotated: 'Cambió la clave de {{name}}',
    revoked: 'Revocó la clave de {{name}}',
  },
};
