import type { members as english } from '../en/members';

export const members: typeof english = {
  errors: {
    invite_code_invalid: 'Este código no es correcto, ya se usó o venció.',
    already_member: 'Ya perteneces a esta organización o ya pediste unirte.',
    last_administrator:
      '{{name}} necesita un administrador. Primero dale ese rol a otro miembro activo.',
    member_email_taken: 'Ya hay un miembro o una invitación con este correo.',
    member_not_joined: 'Esta persona todavía no usa su invitación.',
    member_already_joined: 'Esta persona ya se unió y ahora administra sus propios datos.',
    unit_repeated: 'Cada {{term.unit}} se puede agregar una sola vez.',
  },
  notifications: {
    requested: { title: 'Solicitud para unirse', body: '{{name}} espera tu aprobación.' },
    approved: { title: 'Ya estás dentro', body: 'La administración aprobó tu solicitud.' },
  },
  audit: {
    invited: 'Invitó a {{subject}}',
    invitation_renewed: 'Dio un nuevo código de invitación a {{subject}}',
    invitation_cancelled: 'Canceló la invitación de {{subject}}',
    approved: 'Aprobó a {{subject}}',
    rejected: 'Rechazó la solicitud de {{subject}}',
    suspended: 'Suspendió a {{subject}}',
    reactivated: 'Reactivó a {{subject}}',
    removed: 'Dio de baja a {{subject}}',
    left: 'Salió de la {{term.organization}}',
    role_changed: 'Cambió el rol de {{subject}}',
    unit_assigned: 'Vinculó a {{subject}} con {{label}}',
    unit_unassigned: 'Registró que {{subject}} dejó {{label}}',
    unit_sold: 'Registró la venta de {{label}}',
    locations_changed: 'Cambió los {{term.locations}} de {{subject}}',
    join_code_rotated: 'Creó un nuevo código para unirse',
    join_code_disabled: 'Desactivó el código para unirse',
  },
};
