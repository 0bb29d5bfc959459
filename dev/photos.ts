import sharp from 'sharp';
import type { ApiCaller } from './ApiCaller';

const drawRoom = (wallColor: string, floorColor: string): string =>
  `<rect width="160" height="120" fill="${wallColor}"/><rect y="88" width="160" height="32" fill="${floorColor}"/>`;

const PIPE = `${drawRoom('#dbe7ee', '#b4c2cc')}
  <path d="M0 22h160M0 44h160M0 66h160M32 0v88M64 0v88M96 0v88M128 0v88" stroke="#c5d5df"/>
  <path d="M62 0v44a15 15 0 0 0 30 0V30h68" fill="none" stroke="#8793a1" stroke-width="11" stroke-linejoin="round"/>
  <path d="M54 30h16M112 22v16" stroke="#5b6b82" stroke-width="6"/>`;

const drawLamp = (
  bulbColor: string,
): string => `<path d="M80 0v22" stroke="#111a28" stroke-width="3"/>
  <circle cx="80" cy="41" r="8" fill="${bulbColor}"/><path d="M58 40a22 20 0 0 1 44 0z" fill="#111a28"/>
  <path d="M96 88V76h16V64h16V52h16V40h16v48z" fill="#6b778a"/>`;

const ILLUSTRATIONS = {
  parcel: `${drawRoom('#dfe7f0', '#a9b6c6')}
    <path d="M38 48l42 12v46L38 92z" fill="#c98f4e"/><path d="M122 48L80 60v46l42-14z" fill="#b0783a"/>
    <path d="M38 48l42-14 42 14-42 12z" fill="#e0ad6e"/><path d="M55 42.3l42 12.8v16l8-2.5V52.9L63 39.7z" fill="#f3dfb9"/>
    <path d="M45 66l22 6.5v15L45 80.5z" fill="#fff"/><path d="M49 71v7m4-6v7m3-6v7m5-5.5v7" stroke="#333"/>`,
  envelope: `<rect width="160" height="120" fill="#8d6e55"/><g transform="rotate(-7 80 60)">
    <rect x="28" y="26" width="104" height="68" rx="4" fill="#f2c14e"/><rect x="116" y="26" width="16" height="68" fill="#dfa92f"/>
    <rect x="40" y="44" width="56" height="34" fill="#fff"/><path d="M46 53h36M46 60h44M46 67h26" stroke="#5b6b82" stroke-width="2.5"/></g>`,
  leak: `${PIPE}<path d="M77 68q7 11 0 12-7-1 0-12M78 85q5 8 0 9-5-1 0-9" fill="#3f9be0"/>
    <ellipse cx="78" cy="105" rx="38" ry="7" fill="#6db8ee"/>`,
  repairedPipe: `${PIPE}<rect x="70" y="51" width="14" height="16" rx="2" fill="#d39b2a"/>`,
  stain: `${drawRoom('#f1ece2', '#b89b78')}<path d="M40 88q-8-30 14-34 6-22 28-12 26-6 26 18 16 8 10 28z" fill="#d3c3a0"/>
    <path d="M58 88q-4-20 14-22 20-12 26 8l2 14z" fill="#b9a57c"/><rect y="84" width="160" height="6" fill="#fff"/>`,
  darkLamp: `${drawRoom('#39465c', '#273245')}${drawLamp('#7d8796')}`,
  litLamp: `${drawRoom('#e9dfc4', '#b7a98a')}<path d="M60 40h40l44 80H16z" fill="#fff3b8" opacity=".6"/>${drawLamp('#ffd84d')}`,
  fence: `${drawRoom('#bfe0f5', '#6fae62')}<circle cx="136" cy="18" r="9" fill="#ffe27a"/>
    <path d="M0 42h64m34 0h62M0 84h160M12 30v68M30 30v68M48 30v68M56 32l10 66M104 34L86 98M112 30v68M130 30v68M148 30v68" stroke="#2f3b4c" stroke-width="4"/>`,
  receipt: `<rect width="160" height="120" fill="#44546b"/><path d="M48 10h64v100l-8-5-8 5-8-5-8 5-8-5-8 5-8-5-8 5z" fill="#fff"/>
    <circle cx="80" cy="32" r="11" fill="#15803d"/><path d="M74 32l5 5 8-9" fill="none" stroke="#fff" stroke-width="3"/>
    <path d="M57 56h46M57 66h32M57 76h40" stroke="#b4c2cc" stroke-width="3"/><path d="M78 91h25" stroke="#0d2647" stroke-width="5"/>`,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

/** A JPEG file of 640 by 480 pixels. */
export function renderIllustration(name: IllustrationName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 160 120">${ILLUSTRATIONS[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** Resolves to the id of an unattached photo of `caller`. */
export async function uploadTestPhoto(
  caller: ApiCaller,
  name: IllustrationName = 'parcel',
): Promise<string> {
  return (await caller.call('uploadPhoto', { body: await renderIllustration(name) })).id;
}
