/**
 * Redraws the app icons, launch images and native colours from the mark and the theme.
 * Run from the project's root: npx tsx scripts/drawIcons.ts <path to Chromium>
 */
import { chromium, type Page } from '@playwright/test';
import { markShape } from '../src/components/art/markShape';
import { darkColors, lightColors, type Colors } from '../src/theme/colors';
import {
  appIcon,
  LAUNCH_MARK_POINTS,
  mark,
  svg,
  write,
  writePng,
} from './icons/drawing';
import { drawIos } from './icons/drawIos';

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

const { side, path, strokeWidth } = markShape;
const { brand, white } = lightColors;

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
