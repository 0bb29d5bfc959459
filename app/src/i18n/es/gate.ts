import type { gate as english } from '../en/gate';

export const gate: typeof english = {
  scanner: {
    hint: 'Apunta la cámara al código QR.',
    unavailable: 'Este dispositivo no puede escanear con la cámara.',
    denied: 'Gatefold necesita la cámara para leer el código.',
    allow: 'Permitir',
  },
  outbox: {
    waiting_one: '{{count}} registro guardado en este dispositivo, pendiente de enviar.',
    waiting_other: '{{count}} registros guardados en este dispositivo, pendientes de enviar.',
    rejected: 'No se pudo enviar',
    dismiss: 'Descartar',
    dismissTitle: '¿Descartar este registro?',
    dismissMessage: 'Se borrará de este dispositivo y no llegará a la bitácora.',
  },
};
