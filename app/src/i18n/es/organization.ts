import type { organization as english } from '../en/organization';

export const organization: typeof english = {
  position: {
    placeholder: 'Latitud, longitud',
    hint: 'Usa tu posición o pega las coordenadas de una aplicación de mapas.',
    mapHint: 'Toca el mapa, usa tu posición o pega las coordenadas.',
    map: 'Mapa de la posición',
    useMine: 'Usar mi posición',
    invalid: 'Indica una posición, como 19.4326, -99.1332.',
    denied: 'Gatefold no puede usar tu ubicación. Permítelo en los ajustes o pega las coordenadas.',
    unavailable: 'No se pudo obtener tu posición. Inténtalo de nuevo al aire libre.',
  },
  errors: {
    unit_label_taken: 'Otro {{term.unit}} ya tiene este nombre. Puede estar archivado.',
    unit_in_use:
      'Este {{term.unit}} tiene personas o historial y no se puede eliminar. Archívalo para ocultarlo y conservar sus registros.',
    role_name_taken: 'Otro rol ya tiene este nombre.',
    role_in_use:
      'Este rol está en uso. Asigna otro rol a sus miembros y quítalo de los avisos antes de eliminarlo.',
    role_not_editable: 'Este rol predefinido no admite ese cambio.',
    sos_permission_required: 'Seguridad y supervisión siempre atienden las alertas SOS.',
    invalid_ownership_share: 'Escribe un número mayor que cero, como 1.25.',
    invalid_unit_range:
      'Usa dos nombres que cambien en un solo número, como A-1 y A-120. El límite es de 1,000 a la vez.',
  },
  audit: {
    created: 'Creó {{name}}',
    renamed: 'Cambió el nombre a {{name}}',
    type_changed: 'Cambió el tipo de organización',
    time_zone_changed: 'Cambió la zona horaria a {{timeZone}}',
    currency_changed: 'Cambió la moneda a {{currency}}',
    on_duty_phone_changed: 'Cambió el teléfono de guardia',
    emergency_number_changed: 'Cambió el número de emergencias',
    module_enabled: 'Activó {{module}}',
    module_disabled: 'Desactivó {{module}}',
    role_created: 'Creó el rol {{name}}',
    role_updated: 'Modificó el rol {{name}}',
    role_deleted: 'Eliminó el rol {{name}}',
    unit_created: 'Agregó el {{term.unit}} {{label}}',
    unit_range_created: 'Agregó los {{term.units}} de {{firstLabel}} a {{lastLabel}}',
    unit_updated: 'Modificó el {{term.unit}} {{label}}',
    unit_archived: 'Archivó el {{term.unit}} {{label}}',
    unit_restored: 'Restauró el {{term.unit}} {{label}}',
    unit_deleted: 'Eliminó el {{term.unit}} {{label}}',
    location_created: 'Agregó el {{term.location}} {{name}}',
    location_updated: 'Modificó el {{term.location}} {{name}}',
    location_archived: 'Archivó el {{term.location}} {{name}}',
    location_restored: 'Restauró el {{term.location}} {{name}}',
  },
};
