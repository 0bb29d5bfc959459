import { VOTE_CHOICES, type Assembly, type AssemblyUnit, type Motion } from '@gatefold/contract';
import { LOCALES } from '@i18n/createFormatters';
import type { Localization } from '@i18n/createLocalization';
import { getDateTimeFormat } from '@utils/dates';
import { joinDetails } from '@utils/text';
import {
  describeChoiceTotal,
  describeMotionStatus,
  describeQuorum,
  describeQuorumStatus,
  describeRepresentative,
  listOutcomeNotes,
} from './assemblyAppearance';

/** Plain text for the share sheet. Dates are absolute, because the text outlives the day. */
export function buildMinutesText(
  organizationName: string,
  assembly: Assembly,
  units: readonly AssemblyUnit[],
  { t, language, timeZone, formatTime }: Localization,
): string {
  const dateFormat = getDateTimeFormat(LOCALES[language], {
    timeZone,
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const formatInstant = (instant: string | null): string | null =>
    instant && `${dateFormat.format(new Date(instant))}, ${formatTime(instant)}`;
  const buildFact = (label: string, value: string | null): string | null =>
    value && `${label}: ${value}`;
  const buildSection = (heading: string, lines: (string | null)[]): string =>
    lines.some(Boolean) ? [heading.toUpperCase(), ...lines.filter(Boolean)].join('\n') : '';

  function buildMotionLines(motion: Motion, index: number): string[] {
    const { result, resultDetails } = motion;
    const outcome = result && resultDetails && { result, resultDetails };
    const details = [
      joinDetails(
        describeMotionStatus(motion, assembly, t).label,
        t(`assemblies.majorities.${motion.majorityType}`),
      ),
      ...(outcome
        ? VOTE_CHOICES.map(
            choice =>
              `${t(`assemblies.choices.${choice}`)}: ${describeChoiceTotal(outcome, choice, t)}`,
          )
        : []),
      ...(outcome ? listOutcomeNotes(outcome, t) : []),
    ];
    return [`${index + 1}. ${motion.text}`, ...details.map(line => `   ${line}`)];
  }

  const absentLabels = units.filter(unit => unit.presence === 'absent').map(unit => unit.label);
  return [
    buildSection(t('assemblies.minutes.title'), [
      assembly.title,
      organizationName,
      buildFact(t('assemblies.venue'), assembly.venue),
      buildFact(t('assemblies.minutes.opened'), formatInstant(assembly.openedAt)),
      buildFact(t('assemblies.minutes.closed'), formatInstant(assembly.closedAt)),
      t(assembly.isWeighted ? 'assemblies.weighted' : 'assemblies.unweighted'),
    ]),
    buildSection(t('assemblies.agenda'), [assembly.agenda]),
    buildSection(t('assemblies.motions'), assembly.motions.flatMap(buildMotionLines)),
    buildSection(t('assemblies.notes'), [assembly.notes]),
    buildSection(t('assemblies.attendance.title'), [
      joinDetails(describeQuorumStatus(assembly, t), describeQuorum(assembly, t)),
      ...units
        .filter(unit => unit.presence !== 'absent')
        .map(unit => buildFact(unit.label, describeRepresentative(unit, t))),
      buildFact(t('assemblies.attendance.absent'), absentLabels.join(', ')),
    ]),
  ]
    .filter(Boolean)
    .join('\n\n');
}
