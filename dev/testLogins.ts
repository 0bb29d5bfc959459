export const TEST_PASSWORD = 'gatefold-dev-password';

export const TEST_EMAIL_DOMAIN = 'gatefold.test';

/** The accounts of the sample data. Each signs in as `<key>@gatefold.test` with `TEST_PASSWORD`. */
export const TEST_LOGINS = {
  admin: { fullName: 'Laura Méndez', description: 'Administrator of all three organizations' },
  owner: { fullName: 'Ana Ruiz', description: 'Owns and lives in A-3; owns and lets B-2' },
  resident: { fullName: 'Eva Marín', description: 'Tenant of B-2' },
  guard: { fullName: 'Carlos Díaz', description: 'Security' },
  supervisor: { fullName: 'Sofía Vargas', description: 'Security supervisor' },
  employee: { fullName: 'Miguel Torres', description: 'Maintenance employee' },
  accountant: { fullName: 'Irene Salas', description: 'Custom role with accounts only' },
  vendor: { fullName: 'Pablo Herrera', description: "Custom role for a vendor's contact" },
};

export type TestLoginKey = keyof typeof TEST_LOGINS;
