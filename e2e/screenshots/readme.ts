// Run by `npm run screenshots`. Its name keeps it out of the test suite.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { DEMO_CITIZENS } from '../../apps/server/src/demo/cast';
import { signInAs } from '../support/people';
import { shown, test } from '../support/test';

const FOLDER = 'docs/screenshots';
const STILL = { deviceScaleFactor: 1.5, reducedMotion: 'reduce' };

/** `shows` is text that arrives with the screen's content. */
const PHONE_SCREENS = [
  { name: 'home', path: '/', colorScheme: 'dark', shows: 'أحدث الفيديوهات' },
  { name: 'wallet', path: '/wallet', colorScheme: 'light', shows: 'رصيد الهدايا' },
  { name: 'feed', path: '/videos', colorScheme: 'dark', shows: 'مشاركة' },
  { name: 'market', path: '/market', colorScheme: 'light', shows: 'أريكة' },
];

test.use({ standIn: { flags: [] } });

const isPlaying = () =>
  [...document.querySelectorAll('video')].some((video) => video.currentTime > 1);

async function save(page, name) {
  await page.waitForLoadState('networkidle');
  await page.evaluate(() => document.fonts.ready);
  mkdirSync(FOLDER, { recursive: true });
  await sharp(await page.screenshot({ animations: 'disabled' }))
    .webp({ quality: 80 })
    .toFile(`${FOLDER}/${name}.webp`);
}

test('the app', async ({ origin, openApp }) => {
  const salma = await signInAs(origin, DEMO_CITIZENS.salma.phone);
  for (const { name, path, colorScheme, shows } of PHONE_SCREENS) {
    const page = await openApp(salma, path, { ...STILL, colorScheme });
    await shown(page, shows).waitFor();
    if (name === 'feed') await page.waitForFunction(isPlaying);
    await save(page, name);
    await page.close();
  }
});

test('the console', async ({ openConsole }) => {
  const desk = await openConsole('/moderation', { ...STILL, colorScheme: 'dark' });
  await shown(desk, 'أوباري').click();
  await shown(desk, 'دون إذنه').waitFor();
  await desk.getByRole('button', { name: 'إظهار' }).click();
  await desk.evaluate(() => scrollTo(0, 0));
  await save(desk, 'console');
});
