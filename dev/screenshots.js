// Pictures of every screen, to look at after a change: npm run screenshots -- --language es --dark --width 320
import { parseArgs } from 'node:util';

import { newPhone } from './browser/phone.js';
import { serveTestBuild } from './browser/serveBuild.js';
import { tour } from './browser/tour.js';

const SETTLE_MS = 350;

const { values } = parseArgs({
  options: {
    language: { type: 'string', default: 'en' },
    dark: { type: 'boolean', default: false },
    width: { type: 'string', default: '390' },
    'text-scale': { type: 'string', default: '1' },
  },
});
const [width, textScale] = [Number(values.width), Number(values['text-scale'])];
const colorScheme = values.dark ? 'dark' : 'light';
const folder = `.cache/screenshots/${values.language}-${colorScheme}-${width}-x${textScale}`;

/** Runs in the page. Browsers have no text-size setting that reaches pixel sizes, so this stands in for a phone's. */
function enlargeText(scale) {
  const unscaled = '[aria-label][role="tab"] *, [aria-hidden="true"], [aria-hidden="true"] *';
  const texts = [...document.querySelectorAll(`:is([dir="auto"], span):not([data-enlarged], ${unscaled})`)];
  const enlarged = (text, size) => `${parseFloat(getComputedStyle(text)[size]) * scale}px`;
  const sizes = texts.map((text) => ({
    fontSize: enlarged(text, 'fontSize'),
    lineHeight: enlarged(text, 'lineHeight'),
  }));
  texts.forEach((text, position) => {
    Object.assign(text.style, sizes[position]);
    text.dataset.enlarged = '';
  });
}

const phone = await newPhone({
  appUrl: await serveTestBuild(),
  locale: values.language,
  colorScheme,
  viewport: { width, height: width < 375 ? 568 : 844 },
});
try {
  let count = 0;
  await tour(phone, values.language, async (name) => {
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.evaluate(enlargeText, textScale);
    await phone.page.screenshot({ path: `${folder}/${String(++count).padStart(3, '0')}-${name}.png` });
  });
  console.log(`${count} pictures in ${folder}`);
} finally {
  await phone.close();
}
