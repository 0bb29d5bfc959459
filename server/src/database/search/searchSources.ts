import {
  ACCESS_LOG_SEARCH_DAYS,
  DAY_MS,
  normalizeCode,
  normalizeCredentialValue,
} from '@gatefold/contract';
import type { SearchColumns } from './searchCondition';

export type IndexedTable =
  | 'accessEvents'
  | 'announcements'
  | 'credentials'
  | 'deliveries'
  | 'incidents'
  | 'locations'
  | 'maintenanceTickets'
  | 'members'
  | 'messageThreads'
  | 'passes'
  | 'units';

export type SearchSource = SearchColumns & {
  /** Stored with each term. */
  name: string;
  table: IndexedTable;
  /** The foreign key to each joined table that has one of the columns. */
  references?: Partial<Record<IndexedTable, string>>;
  /** A column with an index of its own, which matches only the whole search. */
  exactKey?: { column: string; normalize(search: string): string };
  /** For records that are searched by a person's full name. See `listPairTerms`. */
  hasPairTerms?: boolean;
  /** Without it, the repository indexes a record when it inserts it. */
  history?: {
    /** The list's sort order. A new value must be the current time, unless the writer indexes it. */
    timeColumn: string;
    /** A search seeks once in each period, and scans a part of one when a word is frequent. */
    periodDays: number;
    /** A search of older records scans them. */
    retentionDays?: number;
  };
};

/** A list that is sorted by time, newest first. `searchIndexJob` indexes its new records. */
export type HistorySource = SearchSource & Required<Pick<SearchSource, 'history'>>;

export const SEARCH_SOURCES = {
  memberNames: { name: 'names', table: 'members', texts: ['members.fullName'], hasPairTerms: true },
  memberContacts: { name: 'contacts', table: 'members', texts: ['email'], identifiers: ['phone'] },
  units: { name: 'units', table: 'units', identifiers: ['units.label'] },
  announcements: { name: 'announcements', table: 'announcements', texts: ['title', 'body'] },
  passes: {
    name: 'passes',
    table: 'passes',
    texts: ['visitorName'],
    identifiers: ['plate'],
    hasPairTerms: true,
    exactKey: { column: 'code', normalize: normalizeCode },
    history: { timeColumn: 'createdAt', periodDays: 28 },
  },
  accessEvents: {
    name: 'events',
    table: 'accessEvents',
    texts: ['visitorName', 'members.fullName'],
    identifiers: ['plate', 'code'],
    references: { members: 'memberId' },
    history: { timeColumn: 'at', periodDays: 2, retentionDays: ACCESS_LOG_SEARCH_DAYS + 2 },
  },
  deliveries: {
    name: 'deliveries',
    table: 'deliveries',
    texts: ['carrier', 'recipientName', 'collectedByName'],
    identifiers: ['units.label'],
    references: { units: 'unitId' },
    history: { timeColumn: 'loggedAt', periodDays: 28 },
  },
  credentials: {
    name: 'credentials',
    table: 'credentials',
    texts: ['label', 'members.fullName'],
    identifiers: ['value'],
    references: { members: 'memberId' },
    hasPairTerms: true,
    exactKey: { column: 'matchKey', normalize: search => normalizeCredentialValue('card', search) },
    history: { timeColumn: 'createdAt', periodDays: 112 },
  },
  maintenanceTickets: {
    name: 'tickets',
    table: 'maintenanceTickets',
    texts: ['description', 'locations.name'],
    identifiers: ['units.label'],
    references: { units: 'unitId', locations: 'locationId' },
    history: { timeColumn: 'createdAt', periodDays: 112 },
  },
  incidents: {
    name: 'incidents',
    table: 'incidents',
    texts: ['description', 'locations.name', 'members.fullName'],
    references: { members: 'reporterId', locations: 'locationId' },
    history: { timeColumn: 'createdAt', periodDays: 112 },
  },
  messageThreads: {
    name: 'threads',
    table: 'messageThreads',
    texts: ['subject', 'members.fullName'],
    references: { members: 'memberId' },
    history: { timeColumn: 'lastMessageAt', periodDays: 112 },
  },
} satisfies Record<string, SearchSource>;

export const searchSources: readonly SearchSource[] = Object.values(SEARCH_SOURCES);

export function getPeriod({ history }: SearchSource, time: Date): number {
  return history ? Math.floor(time.getTime() / (history.periodDays * DAY_MS)) : 0;
}

export function getPeriodStart({ history }: HistorySource, period: number): Date {
  return new Date(period * history.periodDays * DAY_MS);
}
