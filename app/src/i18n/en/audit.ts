export const audit = {
  actor: 'Changed by',
  anyone: 'Anyone',
  automatic: 'Automatic',
  unknownAction: 'Made a change',
  empty: 'No changes match these filters.',
};
