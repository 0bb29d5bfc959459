// Renders the launcher, notification, splash and favicon bitmaps from src/assets/logo.svg.
import { Buffer } from 'node:buffer';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Gatefold/Images.xcassets';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LOGO_SIZE = 96;

const logoSvg = await readFile(path.join(APP_DIRECTORY, 'src/assets/logo.svg'), 'utf8');
const [tileElement] = logoSvg.match(/<rect[^>]*\/>/);
const [shieldElement] = logoSvg.match(/<path[^>]*\/>/);
const logoElements = tileElement + shieldElement;
const whiteShieldElement = shieldElement.replace(/fill="[^"]*"/, 'fill="#ffffff"');

/** Centers `elements` in a square of `sizePx`. At a `logoScale` of 1 the tile fills the square. */
function renderImage(elements, sizePx, logoScale) {
  const viewSize = LOGO_SIZE / logoScale;
  const offset = (LOGO_SIZE - viewSize) / 2;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" ` +
        `viewBox="${offset} ${offset} ${viewSize} ${viewSize}">${elements}</svg>`,
    ),
  );
}

async function writeImage(image, relativePath) {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

// Resource type, name, elements, size in dp, logo scale.
const androidImages = [
  ['mipmap', 'ic_launcher', logoElements, 48, 0.92],
  // The shield stays inside the 66 dp safe zone of an adaptive icon.
  ['mipmap', 'ic_launcher_foreground', shieldElement, 108, 0.72],
  ['drawable', 'ic_notification', whiteShieldElement, 24, 1.45],
  // The tile stays inside the 192 dp circle of the Android 12 splash screen.
  ['drawable', 'splash_logo', logoElements, 288, 0.39],
];

for (const [density, densityScale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  for (const [type, name, elements, sizeDp, logoScale] of androidImages) {
    await writeImage(
      renderImage(elements, sizeDp * densityScale, logoScale),
      `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
    );
  }
}

// The App Store rejects an icon that has an alpha channel.
await writeImage(
  renderImage(shieldElement, 1024, 1.08).flatten({ background: '#ffffff' }),
  `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
);
for (const screenScale of [2, 3]) {
  await writeImage(
    renderImage(logoElements, 112 * screenScale, 1),
    `${IOS_ASSET_DIRECTORY}/SplashLogo.imageset/SplashLogo@${screenScale}x.png`,
  );
}

// Chromium draws an SVG favicon again on the main thread after each navigation.
await writeImage(renderImage(logoElements, 64, 1), 'web/favicon.png');
