import type { Language } from '@gatefold/contract';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';

/** Gathers the `errors` of all modules under one key, because an error code names no module. */
function buildResource(modules: Record<string, object>): { translation: object } {
  const errors = Object.assign(
    {},
    ...Object.values(modules).map(module => ('errors' in module ? module.errors : {})),
  );
  return { translation: { ...modules, errors } };
}

export function getDeviceLanguage(): Language {
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es') ? 'es' : 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { en: buildResource(en), es: buildResource(es) },
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
