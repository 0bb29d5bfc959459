export type SearchTables = {
  /** An inverted index. It only selects candidates, and the list's own query decides what matches. */
  searchTerms: {
    organizationId: string;
    source: string;
    /** Orders the terms of a history by time. It is 0 for other sources. */
    period: number;
    term: string;
    recordId: string;
    /** The record's folded text, for testing the other words of a search. Null if it is too long. */
    recordText: string | null;
  };
  /**
   * `searchTerms` holds every record of a history from `indexedFrom` to before `indexedUntil`, and
   * every record of another source that has a row here.
   */
  searchCoverage: { organizationId: string; source: string; indexedFrom: Date; indexedUntil: Date };
};
