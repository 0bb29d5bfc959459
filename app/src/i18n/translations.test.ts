import { AUDIT_ACTIONS, errorStatuses, LANGUAGES, NOTIFICATION_TYPES } from '@gatefold/contract';
import { describe, expect, test } from 'vitest';
import { createI18n } from './createI18n';
import { createLocalization } from './createLocalization';
import { en } from './en';
import { es } from './es';

function listPlaceholders(node, path = '') {
  if (typeof node !== 'string')
    return Object.entries(node).flatMap(([key, child]) =>
      listPlaceholders(child, `${path}.${key}`),
    );
  const names = [...node.matchAll(/{{(?!term\.)(\w+)}}/g)].map(match => match[1]);
  return [`${path}: ${[...new Set(names)].sort()}`];
}

test('Spanish has the keys and placeholders of English', () => {
  expect(listPlaceholders(es).sort()).toEqual(listPlaceholders(en).sort());
});

describe.each(LANGUAGES)('%s', language => {
  const { t, translateServerMessage } = createLocalization(createI18n(language), language);

  test('translates every error code, notification type and audit action', () => {
    const keys = [
      ...Object.keys(errorStatuses).map(code => `errors.${code}`),
      ...NOTIFICATION_TYPES.flatMap(type =>
        ['title', 'body'].map(part => `${type.replace('.', '.notifications.')}.${part}`),
      ),
      ...AUDIT_ACTIONS.map(action => action.replace('.', '.audit.')),
    ];
    expect(keys.filter(key => !translateServerMessage(key, { count: 2 }))).toEqual([]);
  });

  test('inserts a parameter as text', () => {
    const duration = '{{term.unit}} $t(common.save) $& <b>';
    expect(t('common.ago', { duration })).toContain(duration);
  });
});
