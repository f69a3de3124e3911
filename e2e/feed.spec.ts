import { commentRoutes } from '@lcs/contracts/api/comments';
import { giftRoutes } from '@lcs/contracts/api/gifts';
import { peopleRoutes } from '@lcs/contracts/api/people';
import { videoRoutes } from '@lcs/contracts/api/videos';
import { walletRoutes } from '@lcs/contracts/api/wallet';
import { dinars } from '@lcs/contracts/rules/money';
import { makeClip, renderClip, SOFT_NOTE } from '../apps/server/src/demo/clips';
import { samplePhoto } from '../apps/server/src/testing/photo';
import { button, expect, PIN, shown, test } from './support/test';

const ENGLISH = { language: 'en' };
let clip;

/** Posts videos one after another, and returns them as the feed will: the last one first. */
async function postVideos(author, captions, file?) {
  clip ??= await makeClip({ seconds: 4, width: 180, height: 320 });
  const videos = [];
  for (const caption of captions.toReversed()) {
    const { id: mediaId } = await author.upload('video', file ?? clip);
    const { id } = await author.call(videoRoutes.create, { body: { mediaId, caption } });
    const read = () => author.call(videoRoutes.one, { params: { id } });
    await expect.poll(async () => (await read()).status, { intervals: [50] }).toBe('live');
    videos.unshift(await read());
  }
  return videos;
}

/** For each clip that is moving, whether it is the one on screen. */
function playing(page) {
  return page
    .locator('video')
    .evaluateAll((all) =>
      all
        .filter((each) => !each.paused && each.currentTime > 0)
        .map((each) => each.closest('[aria-hidden=true]') === null),
    );
}

async function expectOnScreen(page, video) {
  await expect(page.getByRole('article')).toContainText(video.caption);
  await expect(page.getByRole('article')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => playing(page), { intervals: [50] }).toEqual([true]);
}

async function swipe(page, direction = 1) {
  await page.mouse.move(150, 350);
  await page.mouse.wheel(0, direction * 600);
}

test('ten swipes, then another screen: only the visible clip plays, then none', async ({
  citizen,
  openApp,
}) => {
  const [author, viewer] = [await citizen({ name: 'Amal' }), await citizen()];
  const videos = await postVideos(
    author,
    Array.from({ length: 10 }, (_, index) => `Lesson ${index}.`),
  );
  const page = await openApp(viewer, `/creators/${author.user.id}`, ENGLISH);
  await page.getByRole('button', { name: 'Lesson 5.' }).click();
  await expectOnScreen(page, videos[5]);

  let at = 5;
  for (const direction of [-1, -1, -1, 1, 1, 1, 1, 1, 1, 1]) {
    await swipe(page, direction);
    await expectOnScreen(page, videos[(at += direction)]);
    expect(await page.locator('video').count()).toBeLessThanOrEqual(3);
  }

  await button(page, 'My videos').click();
  await expect(shown(page, 'You have not posted yet')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'Back').click();
  await expectOnScreen(page, videos[at]);

  await swipe(page);
  await expect(page.getByRole('article')).toContainText('You have seen them all');
  await expect.poll(() => playing(page)).toEqual([]);
  await button(page, 'Start from the newest').click();
  await expectOnScreen(page, videos[0]);
});

test('a feed goes on after a page that failed, and keeps its place as videos are taken down', async ({
  citizen,
  openApp,
}) => {
  const [author, viewer] = [await citizen(), await citizen()];
  const [first, second, third] = await postVideos(author, ['First', 'Second', 'Third']);
  const page = await openApp(viewer, '/videos/mine', ENGLISH);
  await expect(shown(page, 'You have not posted yet')).toBeVisible();
  let isCut = true;
  await page.route('**/videos?authorId=*', (route) => {
    const url = route.request().url();
    if (!url.includes('cursor'))
      return route.continue({ url: url.replace(/limit=\d+/, 'limit=1') });
    return isCut ? route.fulfill({ status: 502 }) : route.continue();
  });
  await page.goto(`/app/videos/${first.id}?authorId=${author.user.id}`);
  await expectOnScreen(page, first);
  await swipe(page);
  await expect(button(page, 'Retry')).toBeVisible();
  isCut = false;
  await button(page, 'Retry').click();
  await expectOnScreen(page, second);

  await author.call(videoRoutes.remove, { params: { id: first.id } });
  await expect(page.getByText('First')).toHaveCount(0);
  await expectOnScreen(page, second);
  await author.call(videoRoutes.remove, { params: { id: second.id } });
  await expectOnScreen(page, third);

  await page.reload();
  await expect(shown(page, 'This video is no longer available')).toBeVisible();
});

test('a like, a comment, a reply and a gift reach the creator', async ({ citizen, openApp }) => {
  const [author, fan] = [
    await citizen({ name: 'Amal' }),
    await citizen({ name: 'Sami', balance: dinars(50) }),
  ];
  const [newer, video] = await postVideos(author, ['Pruning', 'Grafting an olive tree']);
  const page = await openApp(fan, `/videos/${video.id}`, ENGLISH);
  await expectOnScreen(page, video);

  await button(page, 'Pause').click();
  await expect.poll(() => playing(page)).toEqual([]);
  await page.getByRole('slider').click({ position: { x: 195, y: 38 } });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '2');
  await button(page, 'Play').click();
  await button(page, 'Pause').dblclick();
  await expect(button(page, 'Remove like (1)')).toBeVisible();
  await expectOnScreen(page, video);

  await button(page, 'Comments (0)').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Add a comment').fill('Which month is best?');
  await button(sheet, 'Send').click();
  await button(sheet, 'Reply').click();
  await sheet.getByLabel('Add a comment').fill('Spring, I think');
  await button(sheet, 'Send').click();
  await expect(sheet.getByRole('listitem')).toContainText([
    'Which month is best?',
    'Spring, I think',
  ]);
  await button(sheet, 'Close').click();
  await expect(button(page, 'Comments (2)')).toBeVisible();

  const { items } = await fan.call(giftRoutes.catalogue);
  const gift = items.find(({ price, cashRate }) => price === dinars(10) && cashRate === 0.7);
  await button(page, 'Gift').click();
  await page.getByRole('dialog').getByText(gift.name.en).click();
  await page.getByRole('button', { name: 'Send for' }).click();
  await page.getByLabel('Wallet PIN').fill(PIN);
  await expect(shown(page, 'Your gift has arrived')).toBeVisible();
  await expect
    .poll(async () => (await author.call(walletRoutes.wallet)).giftBalance)
    .toBe(dinars(7));

  const studio = await openApp(author, '/videos/mine', ENGLISH);
  for (const figure of ['Likes: 1', 'Comments: 2', /Gift earnings: \D*7\D*LYD/])
    await expect(studio.getByRole('group', { name: figure })).toBeVisible();
  await shown(studio, video.caption).click();
  await expectOnScreen(studio, video);
  await swipe(studio, -1);
  await expectOnScreen(studio, newer);
});

test('a long clip is fetched only as it is watched, through a jump, a pause and its end', async ({
  citizen,
  openApp,
}) => {
  const [author, viewer] = [await citizen(), await citizen()];
  const file = await renderClip(`-f lavfi -i testsrc2=s=180x320:r=15 ${SOFT_NOTE} -t 60
    -pix_fmt yuv420p -c:v libx264 -preset superfast -g 30 -b:v 200k -c:a aac -b:a 32k`);
  const [video] = await postVideos(author, ['A long lesson'], file);
  const read = async () => (await author.call(videoRoutes.one, { params: video })).renditions;
  await expect.poll(async () => (await read()).every(({ headUrl }) => headUrl)).toBe(true);
  const page = await openApp(viewer, `/videos/${video.id}?authorId=${author.user.id}`, ENGLISH);
  await expectOnScreen(page, video);
  const position = () => page.locator('video').evaluate((each) => each.currentTime);
  const heldSec = () =>
    page
      .locator('video')
      .evaluate(({ buffered }) =>
        [...Array(buffered.length).keys()].reduce(
          (sum, at) => sum + buffered.end(at) - buffered.start(at),
          0,
        ),
      );
  const jumpTo = (share) => page.getByRole('slider').click({ position: { x: 390 * share, y: 38 } });

  await jumpTo(0.5);
  await expect.poll(position).toBeGreaterThan(30.5);
  await button(page, 'Pause').click();
  await expect.poll(() => playing(page)).toEqual([]);
  expect(await heldSec()).toBeLessThan(45);
  await button(page, 'My videos').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Play')).toBeVisible();
  await expect.poll(position).toBeGreaterThan(30);

  await button(page, 'Play').click();
  await jumpTo(0.98);
  await expect.poll(position).toBeLessThan(20);
  await expect.poll(position).toBeGreaterThan(0.5);
  await button(page, 'More').click();
  await expect(page.getByText(/Videos today: about [\d.]*[1-9]/)).toBeVisible();
});

test('a feed follows what changes elsewhere: a like, a long thread, a block and a removal', async ({
  citizen,
  openApp,
}) => {
  const [author, other, viewer] = [
    await citizen({ name: 'Amal' }),
    await citizen(),
    await citizen(),
  ];
  const [removed] = await postVideos(other, ['Soon gone']);
  const [video] = await postVideos(author, ['Weaving']);
  const say = (writer, text, replyToId?) =>
    writer.call(commentRoutes.create, { params: video, body: { text, replyToId } });
  const head = await say(author, 'Ask me anything');
  for (let number = 0; number < 22; number++)
    await say(number % 2 ? author : other, `Answer ${number}`, head.id);

  const page = await openApp(viewer, '/', ENGLISH);
  await page.getByRole('button', { name: /Weaving/ }).click();
  await button(page, 'Like (0)').click();
  await expect
    .poll(async () => (await viewer.call(videoRoutes.one, { params: video })).isLiked)
    .toBe(true);
  await viewer.call(videoRoutes.like, { params: video, body: { isLiked: false } });

  const sheet = page.getByRole('dialog');
  await button(page, 'Comments (23)').click();
  await button(sheet, 'Reply').click();
  await sheet.getByLabel('Add a comment').fill('My question');
  await button(sheet, 'Close').click();
  await button(page, 'Comments (23)').click();
  await expect(sheet.getByText(/Replying to.*Amal/)).toBeVisible();
  await button(sheet, 'Send').click();
  await expect(sheet.getByRole('listitem').getByText('My question')).toBeInViewport();
  await button(sheet, 'Close').click();
  await expect(button(page, 'Like (0)')).toBeVisible();

  await viewer.call(peopleRoutes.block, { params: author.user });
  await expect(page.getByRole('article')).not.toContainText('Weaving');

  // Home neither hears of the removal nor reads a newer list.
  await page.routeWebSocket('**/ws', () => undefined);
  await page.route('**/videos?*', (route) =>
    route.fulfill({ json: { items: [removed], nextCursor: null } }),
  );
  await page.goto('/app/');
  const tile = page.getByRole('button', { name: /Soon gone/ });
  await expect(tile).toBeVisible();
  await other.call(videoRoutes.remove, { params: removed });
  await tile.click();
  await expect(shown(page, 'This video is no longer available')).toBeVisible();
});

test('a first video shows in the empty feed it was posted from, and its creator edits it and adds a photo', async ({
  citizen,
  openApp,
}) => {
  const author = await citizen({ city: 'ghat' });
  const page = await openApp(author, '/videos', ENGLISH);
  await page.getByRole('tab', { name: 'My city' }).click();
  await expect(shown(page, /No videos from/)).toBeVisible();
  const [video] = await postVideos(author, ['A tpyo']);
  await expectOnScreen(page, video);

  await button(page, 'More').click();
  await shown(page, 'Edit video').click();
  await page.getByLabel('Caption').fill('A typo, corrected');
  await page.getByRole('slider', { name: 'Cover' }).press('ArrowRight');
  await button(page, 'Save').click();
  await expect(page.getByRole('article')).toContainText('A typo, corrected');
  await expect
    .poll(async () => (await author.call(videoRoutes.one, { params: video })).posterUrl)
    .not.toBe(video.posterUrl);

  await button(page, 'Me').click();
  await button(page, 'Edit photo and bio').click();
  const picker = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /^Profile photo:/ })
    .first()
    .click();
  await (
    await picker
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.getByRole('textbox', { name: 'Bio' }).fill('I guide walks in the Acacus.');
  await button(page, 'Save').click();
  await expect(page.locator('img[src$="thumb.jpg"]').filter({ visible: true })).toHaveCount(1);
  await expect(shown(page, 'I guide walks in the Acacus.')).toBeVisible();
});
