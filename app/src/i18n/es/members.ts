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
    import_too_many_rows: 'Pega como máximo {{maximum}} filas a la vez.',
    import_encoding_invalid:
      'No se puede leer este texto. Guarda el archivo como “CSV UTF-8” e inténtalo de nuevo.',
    import_header_missing:
      'Falta la fila de títulos. Cópiala también: unidad, nombre, correo, teléfono, rol, relación.',
    import_column_repeated:
      'La columna “{{title}}” significa lo mismo que otra anterior. Cambia el título de una o quítala.',
    import_quotes_invalid: 'Hay unas comillas sin cerrar o fuera de lugar.',
    import_extra_cells:
      'Esta fila tiene más celdas que títulos. Pon entre comillas el texto que lleve comas.',
    import_role_unknown: 'No hay ningún rol con este nombre.',
    import_relation_unknown: 'Escribe propietario, inquilino o familiar.',
    import_email_shared:
      'La fila {{otherRow}} le da este correo a otra persona. Déjalo vacío para una de las dos.',
    import_rows_conflict: 'La fila {{otherRow}} dice otra cosa de la misma persona.',
    import_number_formatted:
      'La hoja de cálculo alteró este número. Dale formato de texto a la columna y vuelve a copiarla.',
    import_unit_ambiguous:
      'Parece un número con formato. Dale formato de texto a la columna o, si es correcto, crea primero el {{term.unit}}.',
    import_unit_archived: 'Este {{term.unit}} está archivado. Restáuralo primero.',
    import_unit_missing: 'Este {{term.unit}} no existe y tu rol no permite crearlo.',
  },
  notifications: {
    deletion_requested: {
      title: 'Solicitud para eliminar datos',
      body: '{{name}} pidió eliminar sus datos. El plazo vence el {{dueAt}}.',
    },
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
    imported_one: 'Importó {{count}} fila de una hoja de cálculo',
    imported_other: 'Importó {{count}} filas de una hoja de cálculo',
    deletion_requested: 'Pidió eliminar sus datos',
    deletion_withdrawn: 'Retiró su solicitud de eliminación',
    deletion_completed: 'Completó una solicitud de eliminación',
    join_code_disabled: 'Desactivó el código para unirse',
  },
};
