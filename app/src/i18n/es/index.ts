import { access } from './access';
import { accounting } from './accounting';
import { announcements } from './announcements';
import { assemblies } from './assemblies';
import { attendance } from './attendance';
import { audit } from './audit';
import { common } from './common';
import { deliveries } from './deliveries';
import { gate } from './gate';
import { home } from './home';
import { identity } from './identity';
import { incidents } from './incidents';
import { integrations } from './integrations';
import { maintenance } from './maintenance';
import { members } from './members';
import { messages } from './messages';
import { notifications } from './notifications';
import { organization } from './organization';
import { photos } from './photos';
import { profile } from './profile';
import { reservations } from './reservations';
import { rounds } from './rounds';
import { sos } from './sos';
import { vendors } from './vendors';
import { visitors } from './visitors';

export const es = {
  access,
  accounting,
  announcements,
  assemblies,
  attendance,
  audit,
  common,
  deliveries,
  gate,
  home,
  identity,
  incidents,
  integrations,
  maintenance,
  members,
  messages,
  notifications,
  organization,
  photos,
  profile,
  reservations,
  rounds,
  sos,
  vendors,
  visitors,
};
