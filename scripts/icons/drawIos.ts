import type { Page } from '@playwright/test';
import { upperFirst } from 'es-toolkit';
import {
  darkColors,
  lightColors,
  type ColorName,
} from '../../src/theme/colors';
import { gradients } from '../../src/theme/gradients';
import {
  appIcon,
  LAUNCH_MARK_POINTS,
  mark,
  svg,
  wideIcon,
  write,
  writePng,
} from './drawing';

const APP = 'ios/Tallyfork/Images.xcassets';
const WATCH = 'ios/Watch/Images.xcassets';
const MESSAGES = 'ios/Messages/Images.xcassets';
const THEME = 'ios/Shared/Views/Theme.xcassets';

const THEME_COLORS: ColorName[] = [
  'page',
  'card',
  'tint',
  'action',
  'ink',
  'muted',
  'error',
  'warning',
  'track',
  'yes',
  'no',
];

const MESSAGES_ICONS = [
  { idiom: 'iphone', width: 29, height: 29, scales: [2, 3] },
  { idiom: 'iphone', width: 60, height: 45, scales: [2, 3] },
  { idiom: 'ipad', width: 29, height: 29, scales: [2] },
  { idiom: 'ipad', width: 67, height: 50, scales: [2] },
  { idiom: 'ipad', width: 74, height: 55, scales: [2] },
  { idiom: 'ios-marketing', width: 1024, height: 1024, scales: [1] },
  {
    idiom: 'universal',
    platform: 'ios',
    width: 27,
    height: 20,
    scales: [2, 3],
  },
  {
    idiom: 'universal',
    platform: 'ios',
    width: 32,
    height: 24,
    scales: [2, 3],
  },
  {
    idiom: 'ios-marketing',
    platform: 'ios',
    width: 1024,
    height: 768,
    scales: [1],
  },
];

function writeCatalogue(folder: string, entries: object) {
  const contents = { ...entries, info: { author: 'xcode', version: 1 } };
  write(`${folder}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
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

function writeColor(
  catalogue: string,
  name: string,
  light: string,
  dark = light,
) {
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeCatalogue(`${catalogue}/${upperFirst(name)}.colorset`, {
    colors: [
      catalogueColor(light),
      { appearances, ...catalogueColor(dark) },
      // A watch is always dark, but does not take the dark appearance.
      { ...catalogueColor(dark), idiom: 'watch' },
    ],
  });
}

async function drawAppIcon(page: Page, catalogue: string, platform: string) {
  const folder = `${catalogue}/AppIcon.appiconset`;
  await writePng(page, `${folder}/icon.png`, appIcon(0), 1024);
  writeCatalogue(folder, {
    images: [
      { filename: 'icon.png', idiom: 'universal', platform, size: '1024x1024' },
    ],
  });
}

async function drawLaunchScreen(page: Page) {
  const folder = `${APP}/LaunchMark.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `mark@${scale}x.png`;
    await writePng(
      page,
      `${folder}/${filename}`,
      svg(mark(lightColors.brand)),
      LAUNCH_MARK_POINTS * scale,
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogue(folder, { images });
  writeColor(APP, 'page', lightColors.page, darkColors.page);
}

async function drawForMessages(page: Page) {
  const folder = `${MESSAGES}/MessagesIcon.stickersiconset`;
  const images = [];
  for (const { width, height, scales, ...slot } of MESSAGES_ICONS) {
    for (const scale of scales) {
      const size = `${width}x${height}`;
      const filename = `${size}@${scale}x.png`;
      await writePng(
        page,
        `${folder}/${filename}`,
        wideIcon,
        width * scale,
        height * scale,
      );
      images.push({ ...slot, filename, size, scale: `${scale}x` });
    }
  }
  writeCatalogue(folder, { images });

  await writePng(
    page,
    `${MESSAGES}/Banner.imageset/banner.png`,
    wideIcon,
    600,
    240,
  );
  writeCatalogue(`${MESSAGES}/Banner.imageset`, {
    images: [{ filename: 'banner.png', idiom: 'universal' }],
  });
}

export async function drawIos(page: Page) {
  [WATCH, MESSAGES, THEME].forEach(catalogue => writeCatalogue(catalogue, {}));
  await drawAppIcon(page, APP, 'ios');
  await drawAppIcon(page, WATCH, 'watchos');
  await drawLaunchScreen(page);
  await drawForMessages(page);
  for (const name of THEME_COLORS) {
    writeColor(THEME, name, lightColors[name], darkColors[name]);
  }
  writeColor(THEME, 'gradientStart', gradients.action[0]);
  writeColor(THEME, 'gradientEnd', gradients.action[1]);
}
