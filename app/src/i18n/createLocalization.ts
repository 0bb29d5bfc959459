import type {
  FieldError,
  Language,
  MessageParams,
  OrganizationType,
  Role,
} from '@gatefold/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { i18n } from 'i18next';
import { NetworkError, RequestError } from '@services/api.errors';
import { getDeviceTimeZone } from '@utils/dates';
import { createFormatters, type Formatters } from './createFormatters';
import type { Translate, TranslationKey } from './types';

export type Localization = Formatters & {
  /** Every text can use the organization's own words, such as `{{term.unit}}` or `{{term.Units}}`. */
  t: Translate;
  language: Language;
  timeZone: string;
  /**
   * Translates a key that the server names, or returns undefined for one that this version lacks.
   * A parameter whose name ends in `At` is shown as a date and time, and one ending in `Date` as a date.
   */
  translateServerMessage(key: string, params?: MessageParams): string | undefined;
  describeErrorCode(error: Omit<FieldError, 'path'>): string;
  describeError(error: unknown): string;
  formatRoleName(role: Pick<Role, 'key' | 'name'>): string;
};

export function createLocalization(
  instance: i18n,
  language: Language,
  organizationType: OrganizationType = 'residential',
  timeZone = getDeviceTimeZone(),
): Localization {
  const term = instance.getResource(language, 'translation', `common.terms.${organizationType}`);
  // `replace` keeps the parameters from being read as i18next options.
  const translate: Translate = (key, params = {}) =>
    instance.t(key, {
      lng: language,
      replace: { ...params, term },
      count: params.count === undefined ? undefined : parseFloat(String(params.count)),
    });
  const getCachedText = weakMapMemoize((key: TranslationKey) => translate(key));
  const t: Translate = (key, params) => (params ? translate(key, params) : getCachedText(key));
  const formatters = createFormatters(t, language, timeZone);

  function formatParameter(name: string, value: string | number): string | number {
    if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d/.test(value)) return value;
    if (name.endsWith('At'))
      return `${formatters.formatDate(formatters.getLocalDate(value))}, ${formatters.formatTime(value)}`;
    return name.endsWith('Date') ? formatters.formatDate(value) : value;
  }

  function translateServerMessage(key: string, params: MessageParams = {}): string | undefined {
    if (!instance.exists(key, { lng: language, count: 1 })) return undefined;
    const entries = Object.entries(params).map(([name, value]) => [
      name,
      formatParameter(name, value),
    ]);
    return t(key as TranslationKey, Object.fromEntries(entries));
  }

  const describeErrorCode: Localization['describeErrorCode'] = ({ code, params }) =>
    translateServerMessage(`errors.${code}`, params) ?? t('common.errors.internal_error');

  return {
    ...formatters,
    t,
    language,
    timeZone,
    translateServerMessage,
    describeErrorCode,
    describeError(error) {
      if (error instanceof RequestError)
        return describeErrorCode(error.problem.errors?.[0] ?? error.problem);
      if (error instanceof NetworkError)
        return t(error.isTimeout ? 'common.timeoutMessage' : 'common.unreachableMessage');
      return t('common.errors.internal_error');
    },
    formatRoleName: role => (role.key ? t(`common.roles.${role.key}`) : role.name),
  };
}
