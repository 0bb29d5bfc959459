import type { vendors as english } from '../en/vendors';

export const vendors: typeof english = {
  vendor: 'Proveedor',
  empty: 'Aún no hay proveedores. Agrega las empresas que te dan servicio.',
  emptyArchive: 'No hay proveedores archivados.',
  filters: { active: 'Activos', archived: 'Archivados' },
  newVendor: 'Nuevo proveedor',
  editVendor: 'Editar proveedor',
  name: 'Nombre de la empresa',
  serviceType: 'Servicio',
  serviceExample: 'Plomería, elevadores…',
  contact: 'Contacto',
  contactName: 'Persona de contacto',
  phone: 'Teléfono',
  email: 'Correo',
  notes: 'Notas',
  ticketCount_one: '{{count}} reporte',
  ticketCount_other: '{{count}} reportes',
  openTickets: 'Reportes abiertos',
  noOpenTickets: 'Ninguno por ahora. Asígnalos desde Reparaciones.',
  showMore: 'Ver más',
  members: 'Su personal en Gatefold',
  linkMember: 'Vincular a un miembro',
  linkHint:
    'Un miembro vinculado ve los reportes de este proveedor. Invítalo primero desde Miembros.',
  unlinkTitle: '¿Quitar a {{name}}?',
  unlinkMessage: 'Ya no verá los reportes de este proveedor.',
  archived: 'Archivado',
  archive: 'Archivar',
  restore: 'Restaurar',
  archiveTitle: '¿Archivar a {{name}}?',
  archiveMessage:
    'No recibirá más reportes y su personal perderá el acceso. Los reportes anteriores conservan su nombre.',
  deleteTitle: '¿Eliminar a {{name}}?',
  deleteMessage: 'Sus datos se eliminarán para siempre.',
  errors: {
    vendor_has_active_tickets:
      'Este proveedor tiene reportes abiertos. Termínalos o reasígnalos primero.',
    vendor_has_history: 'Este proveedor aparece en reportes, así que solo se puede archivar.',
    vendor_member_taken: 'Este miembro ya está vinculado a {{name}}.',
    vendor_member_ineligible:
      'Elige a un miembro activo que pueda usar Reparaciones, pero no lo administre.',
  },
  audit: {
    created: 'Agregó al proveedor {{name}}',
    updated: 'Editó al proveedor {{name}}',
    archived: 'Archivó al proveedor {{name}}',
    restored: 'Restauró al proveedor {{name}}',
    deleted: 'Eliminó al proveedor {{name}}',
    member_linked: 'Vinculó a {{subject}} con el proveedor {{name}}',
    member_unlinked: 'Desvinculó a {{subject}} del proveedor {{name}}',
  },
};
