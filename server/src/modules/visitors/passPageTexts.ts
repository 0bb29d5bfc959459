import type { Language } from '@gatefold/contract';

const ENGLISH_TEXTS = {
  locale: 'en-GB',
  title: 'Visitor pass',
  singleUse: 'Single use',
  multiUse: 'Multiple entries',
  qrCode: 'QR code of the pass',
  validFrom: 'Valid from',
  validTo: 'Valid until',
  schedule: 'Days and hours',
  visiting: 'Visiting',
  plate: 'Vehicle plate',
  active: 'Show this code at the gate',
  used: 'This pass has already been used.',
  expired: 'This pass has expired. Ask your host for a new one.',
  revoked: 'This pass was revoked.',
  missing: 'This pass does not exist. Ask your host to send the link again.',
  languageLink: '<a href="?language=es" lang="es">Español</a>',
};

export type PassPageTexts = typeof ENGLISH_TEXTS;

export const PASS_PAGE_TEXTS: Record<Language, PassPageTexts> = {
  en: ENGLISH_TEXTS,
  es: {
    locale: 'es-MX',
    title: 'Pase de visita',
    singleUse: 'Un solo uso',
    multiUse: 'Varias entradas',
    qrCode: 'Código QR del pase',
    validFrom: 'Válido desde',
    validTo: 'Válido hasta',
    schedule: 'Días y horario',
    visiting: 'Visita a',
    plate: 'Placas',
    active: 'Muestra este código en la caseta',
    used: 'Este pase ya se usó.',
    expired: 'Este pase venció. Pide uno nuevo a quien te invitó.',
    revoked: 'Este pase fue revocado.',
    missing: 'Este pase no existe. Pide que te envíen el enlace de nuevo.',
    languageLink: '<a href="?language=en" lang="en">English</a>',
  },
};
