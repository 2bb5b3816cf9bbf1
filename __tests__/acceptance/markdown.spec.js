import { madeUpBundle } from '../support/madeUpContent.js';
import { expect, openFromMore, test } from './fixtures.js';

const WIDTH = 320;
const ADDRESS = `https://example.org/${'ordenanzademovilidad'.repeat(4)}`;
const BODY = [
  '###### A small heading that is too long for one line',
  `Quote \`VEH 22 B-2 5A\` and read ${ADDRESS}`,
  `- <${ADDRESS}>`,
  `> \`${ADDRESS}\``,
  `#### ${ADDRESS}`,
].join('\n\n');

test('long addresses, code and headings in Markdown stay inside a narrow screen', async ({
  open,
  project,
}) => {
  const news = [{ id: 'long', title: 'Long lines', body: BODY, publishedAt: '2026-11-30T09:00:00Z' }];
  await project.publish(madeUpBundle({ news }));
  const phone = await open({ project, viewport: { width: WIDTH, height: 900 } });
  await openFromMore(phone, 'News');
  await phone.row('Long lines').click();

  const texts = phone.text(/example\.org|small heading|VEH 22/);
  await expect(texts).toHaveCount(6);
  for (const text of await texts.all()) {
    const { x, width } = await text.boundingBox();
    expect(x + width).toBeLessThan(WIDTH - 14);
  }
});
