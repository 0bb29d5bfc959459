import type { organization as english } from '../en/organization';

export const organization: typeof english = {
  errors: {
    unit_label_taken: 'Otro {{term.unit}} ya tiene este nombre.',
    role_name_taken: 'Otro rol ya tiene este nombre.',
  },
  audit: { settings_changed: 'Cambió los ajustes' },
};
