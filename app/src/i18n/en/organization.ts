export const organization = {
  errors: {
    unit_label_taken: 'Another {{term.unit}} has this name.',
    role_name_taken: 'Another role has this name.',
  },
  audit: { settings_changed: 'Changed the settings' },
};
