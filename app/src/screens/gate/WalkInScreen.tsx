import {
  accessNoteSchema,
  allowBlank,
  createAccessRequestSchema,
  createIssue,
  type DenylistEntry,
} from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { ChoiceField, SelectField, TextField, UnitField } from '@components/inputs';
import { FormLayout } from '@components/layouts';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useLocalization } from '@hooks/useLocalization';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useCreateAccessRequest } from '@services/gate.service';
import { findDenylistNote } from '@services/gate/cacheQueries';
import { selectGateCache, selectIsGateOnline } from '@store/gate.slice';
import { useAppSelector } from '@store/useAppSelector';
import { showToast } from '@utils/showToast';
import { DenylistWarning, useDenylistNote } from './DenylistWarning';
import { useRecordEvent } from './useRecordEvent';

const WALK_IN_ACTIONS = ['allow', 'ask', 'deny'] as const;
type WalkInAction = (typeof WALK_IN_ACTIONS)[number];

/** Holds the server's rules too, because a queued event must not be rejected hours later. */
function createWalkInSchema(action: WalkInAction, denylist: readonly DenylistEntry[] = []) {
  return createAccessRequestSchema
    .partial({ unitId: true })
    .extend({ note: allowBlank(accessNoteSchema) })
    .refine(
      ({ unitId, note }) => unitId ?? (action !== 'ask' && note),
      createIssue('required', 'is required without a note', ['unitId']),
    )
    .refine(
      values => action !== 'allow' || values.note || findDenylistNote(denylist, values) === null,
      createIssue('denylist_note_required', 'is required for a visitor on the denylist', ['note']),
    );
}

export function WalkInScreen(): ReactElement {
  const { t } = useLocalization();
  const { goBack } = useAppNavigation();
  const cache = useAppSelector(selectGateCache);
  const isOnline = useAppSelector(selectIsGateOnline);
  const recordEvent = useRecordEvent();
  const createRequest = useCreateAccessRequest();
  const [action, setAction] = useState<WalkInAction>('allow');
  const form = useSchemaForm({
    schema: createWalkInSchema(action, cache?.denylist),
    defaultValues: { visitorName: '', plate: '', note: '' },
    async onSubmit(values, id) {
      if (action === 'ask') {
        await createRequest({ body: createAccessRequestSchema.parse({ ...values, id }) });
        showToast(t('gate.hostAsked'));
      } else {
        await recordEvent({ ...values, id, direction: 'in', decision: action }, values.visitorName);
      }
      goBack();
    },
  });
  const denylistNote = useDenylistNote(form.values);
  const unitField = {
    ...form.bindField('unitId'),
    label: t('common.unit'),
    hint: action === 'ask' ? undefined : t('gate.unitHint'),
    onClear: () => form.setValue('unitId', undefined),
  };

  return (
    <FormLayout
      title={t('gate.walkIn')}
      form={form}
      submitLabel={t(`gate.walkInSubmit.${action}`)}
      submitVariant={action === 'deny' ? 'red' : 'gold'}
    >
      <TextField
        label={t('visitors.visitorName')}
        kind="name"
        icon="account-outline"
        autoFocus
        {...form.bindField('visitorName')}
      />
      {isOnline ? (
        <UnitField {...unitField} />
      ) : (
        <SelectField
          icon="home-outline"
          options={cache?.units.map(({ id, label }) => ({ value: id, label })) ?? []}
          {...unitField}
        />
      )}
      <TextField
        label={t('visitors.plate')}
        kind="code"
        icon="car-outline"
        isOptional
        {...form.bindField('plate')}
      />
      <DenylistWarning note={denylistNote} />
      <ChoiceField
        label={t('gate.decision')}
        hint={t(`gate.walkInHints.${action}`)}
        options={WALK_IN_ACTIONS.map(value => ({
          value,
          label: t(`gate.walkInActions.${value}`),
          isDisabled: value === 'ask' && !isOnline,
        }))}
        value={action}
        onChange={setAction}
      />
      {action !== 'ask' && (
        <TextField
          label={t('gate.reason')}
          isOptional={denylistNote === null}
          {...form.bindField('note')}
        />
      )}
    </FormLayout>
  );
}
