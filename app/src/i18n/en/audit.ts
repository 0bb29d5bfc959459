export const audit = {
  actor: 'Changed by',
  anyone: 'Anyone',
  automatic: 'Automatic',
  unknownAction: 'Made a change',
  empty: 'Changes made by the administration appear here.',
};
