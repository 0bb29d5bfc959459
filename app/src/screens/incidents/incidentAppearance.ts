import type {
  Incident,
  IncidentCategory,
  IncidentSeverity,
  TimelineEntry,
} from '@gatefold/contract';
import type { Status } from '@components/common';
import type { StepAppearance } from '@components/timeline';
import type { Translate } from '@i18n/types';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';

export const INCIDENT_CATEGORY_ICONS: Record<IncidentCategory, IconName> = {
  suspicious_activity: 'eye-outline',
  theft: 'lock-open-alert-outline',
  damage: 'image-broken-variant',
  noise: 'volume-high',
  parking: 'car-outline',
  accident: 'alert-outline',
  medical: 'medical-bag',
  fire: 'fire',
  other: 'dots-horizontal',
};

const SEVERITY_TONES: Partial<Record<IncidentSeverity, Tone>> = { high: 'gold', critical: 'red' };

export function describeIncidentStatus({ status }: Incident, t: Translate): Status {
  return { label: t(`incidents.statuses.${status}`), tone: status === 'open' ? 'red' : 'green' };
}

export function describeIncidentUrgency(
  { status, severity }: Incident,
  t: Translate,
): Status | undefined {
  const tone = status === 'open' ? SEVERITY_TONES[severity] : undefined;
  return tone && { tone, label: t(`incidents.severities.${severity}`) };
}

export function describeIncidentChange({ status }: TimelineEntry, t: Translate): StepAppearance {
  return status === 'closed'
    ? { title: t('incidents.statuses.closed'), tone: 'green' }
    : { title: t('incidents.reopened'), icon: 'restore', tone: 'red' };
}
