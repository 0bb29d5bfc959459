import type { Assembly, Motion } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { ActionButton, Button } from '@components/buttons';
import { AppText, Column, EqualColumns, ProgressBar } from '@components/common';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useUpdateMotion } from '@services/assemblies.service';
import { MotionSheet } from './MotionSheet';

type MotionControlsProps = { assembly: Assembly; motion: Motion };

export function DraftControls({ assembly, motion }: MotionControlsProps): ReactElement | null {
  const { t } = useLocalization();
  const canEdit = usePermission('assemblies:write') && assembly.status !== 'closed';
  const canOpenVote = usePermission('assemblies:admin') && assembly.status === 'open';
  const updateMotion = useUpdateMotion();
  const sheet = useDisclosure();
  if (!canEdit) return null;
  return (
    <>
      <EqualColumns>
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={sheet.open}
        />
        {canOpenVote && (
          <ActionButton
            variant="navy"
            isCompact
            label={t('assemblies.voting.open')}
            confirmation={{
              title: t('assemblies.voting.openTitle'),
              message: t('assemblies.voting.openMessage'),
            }}
            successMessage={t('assemblies.notifications.voting_opened.title')}
            onPress={() => updateMotion({ params: { id: motion.id }, body: { status: 'voting' } })}
          />
        )}
      </EqualColumns>
      {sheet.isOpen && (
        <MotionSheet assemblyId={assembly.id} motion={motion} onClose={sheet.close} />
      )}
    </>
  );
}

/** For the chair, the only caller who receives the turnout. */
export function VotingControls({
  assembly: { id: assemblyId, quorum },
  motion,
}: MotionControlsProps): ReactElement | null {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const updateMotion = useUpdateMotion();
  if (motion.votedUnitCount === null) return null;

  const turnout = t('assemblies.voting.turnout', {
    votedCount: motion.votedUnitCount,
    presentCount: quorum.presentUnitCount,
  });
  return (
    <>
      <Column gap={4}>
        <AppText variant="strong">{turnout}</AppText>
        <ProgressBar
          fraction={motion.votedUnitCount / quorum.presentUnitCount}
          accessibilityLabel={turnout}
        />
      </Column>
      <EqualColumns>
        <Button
          variant="outline"
          isCompact
          label={t('assemblies.paper.title')}
          onPress={() => navigate('PaperBallots', { assemblyId, motionId: motion.id })}
        />
        <ActionButton
          isCompact
          label={t('assemblies.voting.close')}
          confirmation={{
            title: t('assemblies.voting.closeTitle'),
            message: t(
              quorum.isMet
                ? 'assemblies.voting.closeMessage'
                : 'assemblies.voting.closeWithoutQuorum',
              { turnout },
            ),
          }}
          onPress={() => updateMotion({ params: { id: motion.id }, body: { status: 'closed' } })}
        />
      </EqualColumns>
    </>
  );
}
