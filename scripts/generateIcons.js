const path = require('node:path');
const sharp = require('sharp');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main/res');
const IOS_ICON_PATH = path.join(
  PROJECT_DIRECTORY,
  'ios/Hushpop/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

const PIXELS_PER_DP = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const LAYER_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
const FULL_ICON_SIZE_PX = 1024;

const CIRCLE_MASK = Buffer.from(
  `<svg width="${FULL_ICON_SIZE_PX}" height="${FULL_ICON_SIZE_PX}" viewBox="-24 -24 48 48"><circle r="22"/></svg>`,
);

function renderLayer(layerName, sizePx) {
  return sharp(path.join(PROJECT_DIRECTORY, `assets/branding/icon-${layerName}.svg`)).resize(
    sizePx,
  );
}

function renderVisibleArea(layerName) {
  const layerSizePx = (FULL_ICON_SIZE_PX * LAYER_SIZE_DP) / VISIBLE_SIZE_DP;
  const marginPx = (layerSizePx - FULL_ICON_SIZE_PX) / 2;
  return renderLayer(layerName, layerSizePx)
    .extract({ left: marginPx, top: marginPx, width: FULL_ICON_SIZE_PX, height: FULL_ICON_SIZE_PX })
    .toBuffer();
}

async function writeAndroidIcons(squareIcon) {
  const legacyIcon = await sharp(squareIcon)
    .composite([{ input: CIRCLE_MASK, blend: 'dest-in' }])
    .toBuffer();

  for (const [density, pixelsPerDp] of Object.entries(PIXELS_PER_DP)) {
    const outputDirectory = path.join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}`);
    await sharp(legacyIcon)
      .resize(LEGACY_ICON_SIZE_DP * pixelsPerDp)
      .toFile(path.join(outputDirectory, 'ic_launcher.png'));
    for (const layerName of ['background', 'foreground', 'monochrome']) {
      await renderLayer(layerName, LAYER_SIZE_DP * pixelsPerDp).toFile(
        path.join(outputDirectory, `ic_launcher_${layerName}.png`),
      );
    }
  }
}

async function generateIcons() {
  const squareIcon = await sharp(await renderVisibleArea('background'))
    .composite([{ input: await renderVisibleArea('foreground') }])
    .toBuffer();

  // The App Store rejects an icon with an alpha channel.
  await sharp(squareIcon).removeAlpha().toFile(IOS_ICON_PATH);
  await writeAndroidIcons(squareIcon);
}

generateIcons();
