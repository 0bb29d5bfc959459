import { foldText, type Language } from '@gatefold/contract';
// Hermes has no Intl.supportedValuesOf or Intl.DisplayNames, so the IANA and CLDR names ship as data.
import countries from '@assets/regions/countries.json';
import currencies from '@assets/regions/currencies.json';
import spanishCityNames from '@assets/regions/spanishCityNames.json';
import type { SelectOption } from '@components/modals';

const FALLBACK_CURRENCY = 'USD';

/** Only the names that differ from the time zone's identifier. */
const CITY_NAMES: Record<Language, Partial<Record<string, string>>> = {
  en: {},
  es: spanishCityNames,
};

/** "Mexico City" or "Ciudad de México" for America/Mexico_City. */
export function formatTimeZone(timeZone: string, language: Language): string {
  return (
    CITY_NAMES[language][timeZone] ??
    timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ')
  );
}

/** The server accepts values that the data lacks, such as UTC or a time zone's former name. */
function moveSelectedFirst(options: SelectOption[], fallback: SelectOption): SelectOption[] {
  return [
    options.find(option => option.value === fallback.value) ?? fallback,
    ...options.filter(option => option.value !== fallback.value),
  ];
}

export function listTimeZoneOptions(language: Language, selectedZone: string): SelectOption[] {
  const options = countries
    .flatMap(country =>
      country.zones.map(value => ({
        value,
        label: formatTimeZone(value, language),
        description: country[language],
      })),
    )
    .sort((first, second) => (foldText(first.label) < foldText(second.label) ? -1 : 1));
  return moveSelectedFirst(options, {
    value: selectedZone,
    label: formatTimeZone(selectedZone, language),
  });
}

export function listCurrencyOptions(language: Language, selectedCode: string): SelectOption[] {
  const options = currencies.map(currency => ({
    value: currency.code,
    label: `${currency[language]} (${currency.code})`,
  }));
  return moveSelectedFirst(options, { value: selectedCode, label: selectedCode });
}

/** The time zone takes precedence, because a locale such as en-US is common outside its country. */
export function inferCurrency({ timeZone, locale }: { timeZone: string; locale: string }): string {
  const country =
    countries.find(({ zones }) => zones.includes(timeZone)) ??
    countries.find(({ code }) => locale.split('-').includes(code));
  return country?.currency ?? FALLBACK_CURRENCY;
}
