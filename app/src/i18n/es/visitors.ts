import type { visitors as english } from '../en/visitors';

export const visitors: typeof english = {
  empty: 'No hay pases aquí. Con un pase, tu visita entra con un código.',
  newPass: 'Nuevo pase',
  createPass: 'Crear pase',
  created: 'Pase creado',
  passTitle: 'Pase de visita',
  visitorName: 'Nombre de la visita',
  type: 'Tipo',
  validFrom: 'Válido desde',
  validTo: 'Válido hasta',
  visiting: 'Visita a',
  qrCode: 'Código QR del pase',
  singleUse: 'Un solo uso',
  multiUse: 'Varias entradas',
  multiUseHint: 'La visita puede entrar y salir mientras el pase sea válido.',
  revoke: 'Revocar pase',
  revokeTitle: '¿Revocar este pase?',
  revokeMessage: '{{name}} ya no podrá entrar con él.',
  types: { guest: 'Invitado', vendor: 'Proveedor', delivery: 'Entrega' },
  statuses: { active: 'Activo', used: 'Usado', expired: 'Vencido', revoked: 'Revocado' },
  errors: {
    pass_code_taken: 'Este código ya está en uso. Inténtalo de nuevo.',
    pass_not_editable: 'Un pase usado o revocado no se puede cambiar.',
  },
};
