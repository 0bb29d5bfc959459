import type { LocationOption, MemberOption, Permission, UnitOption } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { useAddUnitsAction } from '@hooks/useAddUnitsAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { usePermission } from '@hooks/useMembership';
import { useLocationOptions, useMemberOptions, useUnitOptions } from '@services/lookups.service';
import { joinDetails } from '@utils/text';
import { LookupField, type LookupFieldProps } from './LookupField';

/** Any unit of the organization, for staff. A resident chooses among `membership.units` instead. */
export function UnitField(props: LookupFieldProps<UnitOption>): ReactElement {
  return (
    <LookupField
      icon="home-outline"
      createAction={useAddUnitsAction()}
      {...props}
      useOptions={useUnitOptions}
      filter={{}}
      describeItem={unit => ({
        value: unit.id,
        label: unit.label,
        description: unit.occupantNames.join(', '),
      })}
    />
  );
}

/** An active member, for staff. */
export function MemberField({
  unitId,
  permission,
  ...props
}: LookupFieldProps<MemberOption> & { unitId?: string; permission?: Permission }): ReactElement {
  const { formatRoleName } = useLocalization();
  return (
    <LookupField
      icon="account-outline"
      {...props}
      useOptions={useMemberOptions}
      filter={{ unitId, permission }}
      describeItem={member => ({
        value: member.id,
        label: member.fullName,
        description: joinDetails(
          formatRoleName({ key: member.roleKey, name: member.roleName }),
          member.unitLabels.join(', '),
        ),
      })}
    />
  );
}

export function LocationField(props: LookupFieldProps<LocationOption>): ReactElement {
  const { t } = useLocalization();
  const { navigate } = useAppNavigation();
  const createAction = usePermission('organization:write')
    ? { label: t('organization.locations.new'), onPress: () => navigate('LocationForm') }
    : undefined;
  return (
    <LookupField
      icon="map-marker-outline"
      createAction={createAction}
      {...props}
      useOptions={useLocationOptions}
      filter={{}}
      describeItem={location => ({ value: location.id, label: location.name })}
    />
  );
}
