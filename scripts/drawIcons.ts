/**
 * Redraws the app icons, launch images and native colours from the mark and the theme.
 * Run from the project's root: npx tsx scripts/drawIcons.ts <path to Chromium>
 */
import { chromium, type Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { markShape } from '../src/components/art/markShape';
import { darkColors, lightColors, type Colors } from '../src/theme/colors';

const IOS = 'ios/Tallyfork/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const ANDROID_XMLNS =
  'xmlns:android="http://schemas.android.com/apk/res/android"';
const LAUNCHER_PIXELS = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LAUNCH_MARK_POINTS = 120;

const { side, path, strokeWidth } = markShape;
const { brand, accent, white } = lightColors;

function write(file: string, content: string | Buffer) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function svg(content: string) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">${content}</svg>\n`;
}

function mark(color: string) {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function appIcon(cornerRadius: number) {
  const scale = 0.7;
  const margin = (side * (1 - scale)) / 2;
  return svg(`
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="${brand}"/><stop offset="1" stop-color="${accent}"/></linearGradient>
  <rect width="${side}" height="${side}" rx="${cornerRadius}" fill="url(#ground)"/>
  <g transform="translate(${margin} ${margin + 1}) scale(${scale})">${mark(white)}</g>
`);
}

async function writePng(
  page: Page,
  file: string,
  drawing: string,
  pixels: number,
) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(
    `<body style="margin:0;display:grid">${drawing}</body>`,
  );
  write(file, await page.screenshot({ omitBackground: true }));
}

function writeCatalogue(folder: string, entries: object) {
  const contents = { ...entries, info: { author: 'xcode', version: 1 } };
  write(
    `${IOS}/${folder}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

function catalogueColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
}

async function drawIos(page: Page) {
  await writePng(page, `${IOS}/AppIcon.appiconset/icon.png`, appIcon(0), 1024);
  writeCatalogue('AppIcon.appiconset', {
    images: [
      {
        filename: 'icon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  });

  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `mark@${scale}x.png`;
    await writePng(
      page,
      `${IOS}/LaunchMark.imageset/${filename}`,
      svg(mark(brand)),
      LAUNCH_MARK_POINTS * scale,
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogue('LaunchMark.imageset', { images });

  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeCatalogue('Page.colorset', {
    colors: [
      catalogueColor(lightColors.page),
      { appearances, ...catalogueColor(darkColors.page) },
    ],
  });
}

function vectorMark(color: string, canvasDp: number, markDp: number) {
  const scale = (markDp / canvasDp).toFixed(3);
  return `<vector ${ANDROID_XMLNS}
    android:width="${canvasDp}dp" android:height="${canvasDp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:pivotX="${side / 2}" android:pivotY="${side / 2}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:pathData="${path}"
            android:strokeColor="${color}" android:strokeWidth="${strokeWidth}"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

function colorResources(colors: Colors) {
  const names = ['page', 'action', 'brand', 'accent'] as const;
  const lines = names.map(
    name => `    <color name="${name}">${colors[name]}</color>\n`,
  );
  return `<resources>\n${lines.join('')}</resources>\n`;
}

const adaptiveIcon = `<adaptive-icon ${ANDROID_XMLNS}>
    <background android:drawable="@drawable/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
`;

async function drawAndroid(page: Page) {
  const corners = { ic_launcher: side / 5, ic_launcher_round: side / 2 };
  for (const [name, radius] of Object.entries(corners)) {
    write(`${ANDROID}/mipmap-anydpi-v26/${name}.xml`, adaptiveIcon);
    for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
      await writePng(
        page,
        `${ANDROID}/mipmap-${density}/${name}.png`,
        appIcon(radius),
        pixels,
      );
    }
  }
  write(
    `${ANDROID}/drawable/ic_launcher_foreground.xml`,
    vectorMark(white, 108, 50),
  );
  write(`${ANDROID}/drawable/ic_notification.xml`, vectorMark(white, 24, 24));
  write(
    `${ANDROID}/drawable/launch_mark.xml`,
    vectorMark(brand, 288, LAUNCH_MARK_POINTS),
  );
  write(`${ANDROID}/values/colors.xml`, colorResources(lightColors));
  write(`${ANDROID}/values-night/colors.xml`, colorResources(darkColors));
}

async function drawIcons(executablePath: string | undefined) {
  write('assets/mark.svg', svg(mark(brand)));
  write('assets/icon.svg', appIcon(side / 5));
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage();
    await drawIos(page);
    await drawAndroid(page);
  } finally {
    await browser.close();
  }
}

drawIcons(process.argv[2]);
