import type { Migration } from 'kysely';
import * as jobs from './001-jobs';
import * as identity from './002-identity';
import * as organization from './003-organization';
import * as members from './004-members';
import * as audit from './005-audit';
import * as notifications from './006-notifications';
import * as photos from './007-photos';
import * as sos from './008-sos';
import * as visitors from './009-visitors';
import * as access from './010-access';
import * as integrations from './011-integrations';
import * as gate from './012-gate';
import * as deliveries from './013-deliveries';
import * as reservations from './014-reservations';
import * as vendors from './015-vendors';
import * as maintenance from './016-maintenance';
import * as announcements from './017-announcements';
import * as messages from './018-messages';
import * as accounting from './019-accounting';
import * as assemblies from './020-assemblies';
import * as rounds from './021-rounds';
import * as incidents from './022-incidents';
import * as attendance from './023-attendance';
import * as erasure from './024-erasure';
import * as search from './025-search';
import * as reads from './026-reads';
import * as searchPairs from './027-search-pairs';

/** Forward-only, in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-jobs': jobs,
  '002-identity': identity,
  '003-organization': organization,
  '004-members': members,
  '005-audit': audit,
  '006-notifications': notifications,
  '007-photos': photos,
  '008-sos': sos,
  '009-visitors': visitors,
  '010-access': access,
  '011-integrations': integrations,
  '012-gate': gate,
  '013-deliveries': deliveries,
  '014-reservations': reservations,
  '015-vendors': vendors,
  '016-maintenance': maintenance,
  '017-announcements': announcements,
  '018-messages': messages,
  '019-accounting': accounting,
  '020-assemblies': assemblies,
  '021-rounds': rounds,
  '022-incidents': incidents,
  '023-attendance': attendance,
  '024-erasure': erasure,
  '025-search': search,
  '026-reads': reads,
  '027-search-pairs': searchPairs,
};
