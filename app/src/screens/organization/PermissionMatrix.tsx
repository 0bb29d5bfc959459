import {
  getLevelRank,
  isPermissionKeyEnabled,
  PERMISSION_KEYS,
  PERMISSION_LEVELS,
  type PermissionKey,
  type PermissionLevel,
  type RolePermissions,
} from '@gatefold/contract';
import type { ReactElement } from 'react';
import { AppText, Card, Column, Icon, IconBadge, Row } from '@components/common';
import { Chip } from '@components/inputs';
import { useLocalization } from '@hooks/useLocalization';
import { getMemberAccess, useMembership } from '@hooks/useMembership';
import { moduleIcons } from '@theme/icons';
import { useTheme } from '@theme/useTheme';

function LevelExplanations({
  permissionKey,
  grantedRank,
}: {
  permissionKey: PermissionKey;
  grantedRank: number;
}): ReactElement {
  const { t } = useLocalization();
  const { tones } = useTheme();
  return (
    <Column gap={4}>
      {PERMISSION_LEVELS.map(level => {
        const isGranted = getLevelRank(level) <= grantedRank;
        const tone = isGranted ? 'navy' : 'secondary';
        return (
          <Row key={level} gap={6}>
            {isGranted ? (
              <Icon name="check" size={16} color={tones.green.text} />
            ) : (
              <Icon name="minus" size={16} />
            )}
            <AppText variant="caption" tone={tone}>
              <AppText
                variant="strongCaption"
                tone={tone}
              >{`${t(`organization.levels.${level}`)}: `}</AppText>
              {t(`organization.levelHints.${permissionKey}.${level}`)}
            </AppText>
          </Row>
        );
      })}
    </Column>
  );
}

type PermissionMatrixProps = {
  value: RolePermissions;
  /** The levels that the role must keep. */
  minimum?: RolePermissions;
  /** Without it, the matrix is read-only. */
  onChange?(permissions: RolePermissions): void;
};

/** Shows the enabled modules. Grants for the others stay in `value` unchanged. */
export function PermissionMatrix({
  value,
  minimum = {},
  onChange,
}: PermissionMatrixProps): ReactElement {
  const { t } = useLocalization();
  const access = getMemberAccess(useMembership());

  function changeLevel(key: PermissionKey, level: PermissionLevel | undefined): void {
    const entries = Object.entries({ ...value, [key]: level });
    onChange?.(Object.fromEntries(entries.filter(([, grantedLevel]) => grantedLevel)));
  }

  const isRankAllowed = (key: PermissionKey, rank: number): boolean =>
    rank >= getLevelRank(minimum[key]) && rank <= getLevelRank(access.permissions[key]);

  return (
    <>
      {PERMISSION_KEYS.filter(key => isPermissionKeyEnabled(access.modules, key)).map(key => (
        <Card key={key}>
          <Row>
            <IconBadge icon={moduleIcons[key]} tone={value[key] ? 'gold' : 'navy'} size={32} />
            <AppText variant="rowTitle">{t(`home.modules.${key}`)}</AppText>
          </Row>
          {onChange && (
            <Row role="radiogroup" aria-label={t(`home.modules.${key}`)} gap={6} wrap>
              {[undefined, ...PERMISSION_LEVELS].map((level, rank) => (
                <Chip
                  key={rank}
                  role="radio"
                  option={{
                    label: t(`organization.levels.${level ?? 'none'}`),
                    isDisabled: !isRankAllowed(key, rank),
                  }}
                  isSelected={value[key] === level}
                  onPress={() => changeLevel(key, level)}
                />
              ))}
            </Row>
          )}
          <LevelExplanations permissionKey={key} grantedRank={getLevelRank(value[key])} />
        </Card>
      ))}
    </>
  );
}
