type Terms = Record<'organization' | 'unit' | 'units' | 'location' | 'locations', string>;

const capitalizeWord = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** Adds the capitalized form of each term under its capitalized key: `unit` and `Unit`. */
export function buildTerms(terms: Terms): Terms {
  return {
    ...terms,
    ...Object.fromEntries(Object.entries(terms).map(entry => entry.map(capitalizeWord))),
  };
}
