import { formatCode, type AccessSchedule, type Language } from '@gatefold/contract';
import { DateTime, Info } from 'luxon';
import QRCode from 'qrcode';
import { escapeHtml } from '../../utils/html';
import { parseSchedule } from '../access/validity';
import { PASS_PAGE_TEXTS, type PassPageTexts } from './passPageTexts';
import { derivePassStatus } from './passState';
import type { LinkedPass } from './visitors.repository';

const STYLES = `
body { margin: 0; background: #f5f7fa; color: #0d2647; font: 500 15px/1.4 system-ui, sans-serif }
main { max-width: 400px; margin: auto; padding: 16px; text-align: center; overflow-wrap: anywhere }
section { padding: 20px; border-radius: 20px; color: #fff; background: linear-gradient(135deg, #0d2647, #1a3a63 55%, #081a33) }
h1 { margin: 6px 0 0; font-size: 22px }
p { margin: 4px 0; color: #c9d5e6 }
img { display: block; width: 232px; max-width: 100%; margin: 18px auto 10px; border-radius: 15px }
a { display: inline-block; padding: 12px; color: inherit }
dl { padding: 8px 16px; border-radius: 15px; background: #fff }
dl div { display: flex; justify-content: space-between; gap: 16px; padding: 8px 0 }
dt { flex: none; color: #5b6b82 }
dd { margin: 0; font-weight: 700; text-align: right }
.label { color: #f5a623; font-size: 12px; font-weight: 800; letter-spacing: 1.2px; text-transform: uppercase }
.code { color: #fff; font-size: 30px; font-weight: 800; letter-spacing: 5px }
.refusal { margin-top: 16px; padding: 14px; border-radius: 12px; background: #fff1f2; color: #b91c1c; font-weight: 700 }`;

function formatSchedule({ weekdays, startTime, endTime }: AccessSchedule, locale: string): string {
  const names = Info.weekdays('short', { locale });
  return `${weekdays.map(weekday => names[weekday - 1]).join(', ')} ${startTime}–${endTime}`;
}

function renderFacts(pass: LinkedPass, texts: PassPageTexts): string {
  const { locale } = texts;
  const schedule = parseSchedule(pass.schedule);
  const formatInstant = (instant: Date): string =>
    DateTime.fromJSDate(instant, { zone: pass.timeZone }).toFormat('ccc d LLL yyyy, HH:mm', {
      locale,
    });
  return [
    [texts.validFrom, formatInstant(pass.validFrom)],
    [texts.validTo, formatInstant(pass.validTo)],
    [texts.schedule, schedule && formatSchedule(schedule, locale)],
    [texts.visiting, [pass.hostName, pass.unitLabel].filter(Boolean).join(' · ')],
    [texts.plate, pass.plate],
  ]
    .map(([label, value]) =>
      value ? `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>` : '',
    )
    .join('');
}

async function renderPass(pass: LinkedPass, texts: PassPageTexts, now: Date): Promise<string> {
  const status = derivePassStatus(pass, now);
  const heading = `<p class="label">${texts.title} · ${pass.multiUse ? texts.multiUse : texts.singleUse}</p>
<h1>${escapeHtml(pass.visitorName)}</h1><p>${escapeHtml(pass.organizationName)}</p>`;
  // A link outlives its pass in chat histories, so an ended pass shows neither its code nor its host.
  if (status !== 'active')
    return `<section>${heading}<p class="refusal">${texts[status]}</p></section>`;

  const svg = await QRCode.toString(pass.code, { type: 'svg', color: { dark: '#0d2647' } });
  return `<section>${heading}
<img alt="${texts.qrCode}" src="data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}">
<p class="code">${formatCode(pass.code)}</p><p>${texts.active}</p></section>
<dl>${renderFacts(pass, texts)}</dl>`;
}

/** The first language of an `Accept-Language` header that the page has. */
export function selectPageLanguage(acceptLanguage = ''): Language {
  return /(?:^|,)\s*(en|es)\b/.exec(acceptLanguage.toLowerCase())?.[1] === 'es' ? 'es' : 'en';
}

/** The page that a visitor opens from a shared link. It has no script and loads nothing else. */
export async function renderPassPage(
  pass: LinkedPass | undefined,
  language: Language,
  now: Date,
): Promise<string> {
  const texts = PASS_PAGE_TEXTS[language];
  const content = pass
    ? await renderPass(pass, texts, now)
    : `<section><h1>${texts.title}</h1><p class="refusal">${texts.missing}</p></section>`;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${texts.title} · Gatefold</title>
<style>${STYLES}</style>
</head>
<body><main>${content}${texts.languageLink}</main></body>
</html>`;
}
