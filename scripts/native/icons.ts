// Draws the app's icon, a basketball that is a stopwatch, in each platform's format.
import fs from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';
import {palette} from '../../src/configuration/palette';
import {browserOptions} from '../browser';
import {ANDROID_SHARED} from './android';
import {IOS_SOURCES} from './ios';
import {ROOT} from './project';

type Shape = {d: string; fill?: string; stroke?: string; width?: number};

// Drawn on Android's 108-unit canvas, inside the circle of 66 that no launcher crops.
const CANVAS = 108;
const CROP = 17;
const RIM = 'M30,58 a24,24 0 1 0 48,0 a24,24 0 1 0 -48,0 Z';
const SEAMS = 'M54,34 V82 M30,58 H78 M37,41 Q50,58 37,75 M71,41 Q58,58 71,75';
const BUTTONS = 'M48.5,26 H59.5 M54,26 V32 M72.5,39.5 L76,36';

const BACKDROP: Shape = {d: 'M0,0 H108 V108 H0 Z', fill: palette.page};
const LOGO: Shape[] = [
  {d: BUTTONS, stroke: palette.gold, width: 4.5},
  {d: RIM, fill: palette.heroBright},
  {d: SEAMS, stroke: palette.page, width: 2.4},
  {d: RIM, stroke: palette.gold, width: 3},
];
// Android keeps only the outline of a notification's icon.
const OUTLINE: Shape[] = [
  {d: `${RIM} ${SEAMS} ${BUTTONS}`, stroke: palette.text, width: 4.5},
];

function svg(shapes: Shape[]): string {
  const side = CANVAS - 2 * CROP;
  const paths = shapes.map(
    ({d, fill = 'none', stroke = 'none', width = 0}) =>
      `  <path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"/>\n`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${CROP} ${CROP} ${side} ${side}" stroke-linecap="round">\n${paths.join('')}</svg>\n`;
}

function vectorDrawable(shapes: Shape[], dp: number, crop: number): string {
  const side = CANVAS - 2 * crop;
  const paths = shapes.map(({d, fill, stroke, width}) => {
    const paint = fill
      ? `android:fillColor="${fill}"`
      : `android:strokeColor="${stroke}" android:strokeWidth="${width}" android:strokeLineCap="round"`;
    return `        <path android:pathData="${d}" ${paint} />\n`;
  });
  return `<!-- Written by scripts/native/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${-crop}" android:translateY="${-crop}">
${paths.join('')}    </group>
</vector>
`;
}

async function writePng(file: string, drawing: string): Promise<void> {
  const browser = await chromium.launch(browserOptions());
  const page = await browser.newPage({viewport: {width: 1024, height: 1024}});
  await page.goto(`data:image/svg+xml,${encodeURIComponent(drawing)}`);
  await page.screenshot({path: path.join(ROOT, file)});
  await browser.close();
}

const icon = [BACKDROP, ...LOGO];
const res = `${ANDROID_SHARED}/res`;
const files = {
  'web/public/icon.svg': svg(icon),
  [`${res}/mipmap-anydpi/ic_launcher.xml`]: vectorDrawable(icon, 48, CROP),
  [`${res}/drawable/ic_launcher_foreground.xml`]: vectorDrawable(
    LOGO,
    CANVAS,
    0,
  ),
  [`${res}/drawable/ic_notification.xml`]: vectorDrawable(OUTLINE, 24, CROP),
};
for (const [file, text] of Object.entries(files)) {
  fs.writeFileSync(path.join(ROOT, file), text);
}
void writePng(
  `${IOS_SOURCES}/Images.xcassets/AppIcon.appiconset/icon.png`,
  svg(icon),
);
