import type { Assembly, Motion } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@apptypes/navigation';
import { Button } from '@components/buttons';
import {
  AppText,
  Card,
  ListCard,
  ProgressBar,
  SectionHeading,
  SummaryPanel,
} from '@components/common';
import { DetailLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useAssembly } from '@services/assemblies.service';
import { joinDetails } from '@utils/text';
import { describeAssemblyStatus, describeQuorum, describeQuorumStatus } from './assemblyAppearance';
import { CancelAssemblyButton, ChairButton, ShareMinutesButton } from './AssemblyButtons';
import { MotionCard } from './MotionCard';
import { MotionSheet } from './MotionSheet';
import { NotesSection } from './NotesSection';
import { AttendanceButton, RepresentedUnits } from './RepresentedUnits';

function QuorumCard({ assembly }: { assembly: Assembly }): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const { quorum, quorumPercent } = assembly;
  const tone = quorum.isMet ? 'green' : 'gold';
  return (
    <ListCard
      icon="account-group-outline"
      tone={tone}
      title={describeQuorumStatus(assembly, t)}
      subtitle={describeQuorum(assembly, t)}
      onPress={() => navigate('AssemblyAttendance', { assemblyId: assembly.id })}
    >
      <ProgressBar
        fraction={quorum.presentPercent / 100}
        threshold={quorumPercent > 0 ? quorumPercent / 100 : undefined}
        tone={tone}
        accessibilityLabel={t('assemblies.attendance.title')}
      />
    </ListCard>
  );
}

/** The motions whose vote opened last. They stay featured after the close, to show their result. */
function useFeaturedMotionIds(motions: readonly Motion[] = []): string[] {
  const [featuredIds, setFeaturedIds] = useState<string[]>([]);
  const votingIds = motions.filter(({ status }) => status === 'voting').map(({ id }) => id);
  if (votingIds.some(id => !featuredIds.includes(id))) setFeaturedIds(votingIds);
  return featuredIds;
}

type AssemblyContentProps = { assembly: Assembly; canEdit: boolean; featuredIds: string[] };

function AssemblyContent({ assembly, canEdit, featuredIds }: AssemblyContentProps): ReactElement {
  const { t, formatDateTime } = useLocalization();
  const motionSheet = useDisclosure();
  const renderMotions = (isFeatured: boolean): ReactElement[] =>
    assembly.motions
      .filter(({ id }) => featuredIds.includes(id) === isFeatured)
      .map(motion => <MotionCard key={motion.id} assembly={assembly} motion={motion} />);
  const otherMotions = renderMotions(false);
  const unitsAndAgenda = (
    <>
      {assembly.representedUnits.length > 0 && <RepresentedUnits assembly={assembly} />}
      {assembly.agenda ? (
        <>
          <SectionHeading title={t('assemblies.agenda')} />
          <Card>
            <AppText selectable>{assembly.agenda}</AppText>
          </Card>
        </>
      ) : null}
    </>
  );

  return (
    <>
      <SummaryPanel
        label={formatDateTime(assembly.scheduledAt)}
        title={assembly.title}
        subtitle={joinDetails(
          assembly.venue,
          t(assembly.isWeighted ? 'assemblies.weighted' : 'assemblies.unweighted'),
        )}
        status={describeAssemblyStatus(assembly, t)}
      />
      {renderMotions(true)}
      <QuorumCard assembly={assembly} />
      {assembly.status === 'scheduled' && unitsAndAgenda}
      {(canEdit || otherMotions.length > 0) && <SectionHeading title={t('assemblies.motions')} />}
      {otherMotions}
      {canEdit && (
        <Button
          variant="outline"
          isCompact
          icon="plus"
          label={t('assemblies.motion.add')}
          onPress={motionSheet.open}
        />
      )}
      {assembly.status !== 'scheduled' && unitsAndAgenda}
      <NotesSection assembly={assembly} canEdit={canEdit} />
      {canEdit && assembly.status === 'scheduled' && <CancelAssemblyButton assembly={assembly} />}
      {motionSheet.isOpen && <MotionSheet assemblyId={assembly.id} onClose={motionSheet.close} />}
    </>
  );
}

export function AssemblyDetailScreen({ route }: ScreenProps<'AssemblyDetail'>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const query = useAssembly({ params: { id: route.params.assemblyId } });
  const isClosed = query.data?.status === 'closed';
  const canEdit = usePermission('assemblies:write') && query.data !== undefined && !isClosed;
  const canChair = usePermission('assemblies:admin');
  // An editor works through the motions in order, so none of them moves.
  const featuredIds = useFeaturedMotionIds(canEdit ? [] : query.data?.motions);

  function renderFooter(assembly: Assembly): ReactElement | false {
    if (isClosed) return <ShareMinutesButton assembly={assembly} />;
    const canConfirm = assembly.representedUnits.length > 0 && !assembly.isAttending;
    return (
      (canConfirm || canChair) && (
        <>
          {canConfirm && (
            <AttendanceButton assembly={assembly} variant={canChair ? 'outline' : 'gold'} />
          )}
          {canChair && <ChairButton assembly={assembly} />}
        </>
      )
    );
  }

  // The key resets the scroll position, which brings a new ballot into view.
  return (
    <DetailLayout
      key={featuredIds.join()}
      title={t(isClosed ? 'assemblies.minutes.title' : 'assemblies.detailTitle')}
      headerActions={[
        canEdit && {
          icon: 'pencil-outline',
          label: t('assemblies.edit'),
          onPress: () => navigate('AssemblyEdit', route.params),
        },
      ]}
      query={query}
      renderFooter={renderFooter}
    >
      {assembly => (
        <AssemblyContent assembly={assembly} canEdit={canEdit} featuredIds={featuredIds} />
      )}
    </DetailLayout>
  );
}
