import AxeBuilder from '@axe-core/playwright';
import { de, en } from '../app/src/i18n/strings';
import { layoutFaults } from './support/layout';
import { expect, test } from './support/test';
import { LONGEST_WORD, tour } from './support/tour';

const viewport = { width: 320, height: 568 };

test.describe.configure({ timeout: 300_000 });

test('axe finds no serious fault on any screen, and the layout holds at 320 px', async ({
  home,
  phoneOf,
}, info) => {
  const phone = await phoneOf(null, { viewport });
  await tour(phone, home, en, async screen => {
    await phone.page.screenshot({ path: info.outputPath(`${screen}.png`) });
    const { violations } = await new AxeBuilder({ page: phone.page })
      .setLegacyMode()
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect
      .soft(
        [...serious, ...(await layoutFaults(phone.page, [LONGEST_WORD]))],
        screen,
      )
      .toEqual([]);
  });
});

for (const percent of [130, 200])
  test(`in German at ${percent}% text and 320 px, the layout holds and every action can be reached`, async ({
    home,
    phoneOf,
  }, info) => {
    const phone = await phoneOf(null, { viewport, locale: 'de-DE' });
    await phone.page.addStyleTag({
      content: `html { font-size: ${percent}% }`,
    });
    await expect(phone.field(de.signIn.email)).toHaveCSS(
      'font-size',
      `${(16 * percent) / 100}px`,
    );
    await tour(phone, home, de, async screen => {
      await phone.page.screenshot({ path: info.outputPath(`${screen}.png`) });
      expect
        .soft(await layoutFaults(phone.page, [LONGEST_WORD]), screen)
        .toEqual([]);
    });
  });
