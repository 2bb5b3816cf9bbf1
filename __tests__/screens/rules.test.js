import { screen } from '@testing-library/react-native';

import { madeUpBundle, madeUpInfraction, madeUpRule } from '../support/madeUpContent';
import { openTab, see, setUpPhone, tap, type } from '../support/renderApp';

const DISCLAIMER = /informational support only/;
const FIELD = 'Search rules and fines';
const phone = setUpPhone();

const condition = (changes) =>
  madeUpRule({
    id: 'flag',
    kind: 'restriction',
    title: 'Fly a flag',
    field: null,
    operator: null,
    value: null,
    ...changes,
  });

async function openRules(tables) {
  await phone.open(madeUpBundle(tables));
  await openTab('Rules');
}

test('Rules leads from each list to a detail, and from there to what is related', async () => {
  await openRules({
    rules: [madeUpRule(), condition({ effectiveFrom: '2999-01-01' })],
    infractions: [madeUpInfraction({ severity: null })],
  });
  await tap(/Top speed/);
  for (const text of ['No faster than 25 km/h.', 'Test code, art. 1', '2 January 2021', DISCLAIMER])
    await see(text);
  await tap(/too fast/);
  await see('Test code, art. 9');
  await see('€500');
  expect(screen.queryByText(/serious|minor/i)).toBeNull();
  await tap('Back');
  await tap('Back');

  await tap('Conditions', 'tab');
  await see('Starts on 1 January 2999');
});

test('one search covers the three lists, and a segment narrows it', async () => {
  await openRules({
    rules: [
      madeUpRule(),
      condition({ keywords: 'pennant' }),
      condition({ id: 'old', title: 'Old flag', effectiveUntil: '2022-01-01' }),
    ],
    infractions: [madeUpInfraction({ title: 'Nothing flown', relatedRuleIds: ['flag'] })],
  });
  await type(FIELD, 'flags');
  await see('2 results in the three lists');
  for (const text of ['Fly a flag', 'Restriction', 'Nothing flown', 'Infraction']) await see(text);

  await tap('Infractions', 'tab');
  await see('1 result in this list');
  await tap('Regulations', 'tab');
  await see('Nothing matches in this list');
  await tap('Search the three lists');
  await see('Fly a flag');

  await type(FIELD, 'can I ride?');
  await see(/^Add what it is about/);
  expect(screen.queryByText(/results? in/)).toBeNull();
  await type(FIELD, 'zzzz');
  await see('No rule or fine matches');
  await type(FIELD, '');
  await see('Top speed');
});

test('a list is grouped by topic with gists, and keeps the rows that have neither', async () => {
  await openRules({
    rules: [
      madeUpRule(),
      madeUpRule({ id: 'wings', title: 'Wings', topic: 'flying', gist: 'Two at most' }),
      madeUpRule({ id: 'horn', title: 'Horn', topic: 'equipment', gist: 'A loud one' }),
    ],
  });
  await see('A loud one');
  const inOrder = [
    'Brakes, lights and equipment',
    'A loud one',
    'Other topics',
    'Test code, art. 1',
    'Two at most',
  ];
  const shown = screen.getAllByText(new RegExp(inOrder.join('|')));
  expect(shown.map(({ props }) => props.children)).toEqual(inOrder);
});

test.each([
  ['Regulations', { operator: 'between' }],
  ['Conditions', { kind: 'recommendation' }],
])('%s lists a rule with %j, and says that it is not tested', async (segment, future) => {
  await openRules({ rules: [madeUpRule(), madeUpRule({ id: 'new', title: 'From the future', ...future })] });
  await tap(segment, 'tab');
  await see('Not tested by this version');
  await tap(/From the future/);
  await see(/cannot tell which vehicles this rule applies to/);
  expect(screen.queryByText(/law\.kinds/)).toBeNull();
});

test("a fine's screen gives its amounts, immobilisation and code, and says what is reported", async () => {
  const figures = { amount: 500, reducedAmount: 250, immobilisation: 'yes', dgtCodes: ['TST 1.1 5Z'] };
  const range = { amount: 80, maxAmount: 1000, amountReported: true, immobilisation: 'towed' };
  await openRules({
    infractions: [
      madeUpInfraction(figures),
      madeUpInfraction({ id: 'noise', title: 'Noise', fineRangeText: 'Up to €2,000', ...range }),
    ],
  });
  await tap('Infractions', 'tab');
  await tap(/too fast/);
  for (const text of ['€250', 'Yes, as a rule', 'TST 1.1 5Z', /as police guides report them/])
    await see(text);
  expect(screen.queryByText(/can vary|usual amount/)).toBeNull();

  await tap('Back');
  await tap(/Noise/);
  for (const text of ['€80–1,000', /usual amount/, 'The amount can vary', 'Up to €2,000']) await see(text);
  expect(screen.queryByText(/immobilis|20 days|DGT code/)).toBeNull();
});

test('a guide is listed under Conditions, with its dated source and its rules', async () => {
  const ferry = {
    id: 'ferry',
    title: 'Ferries',
    body: 'Folded only.',
    sourceText: 'Made-up Gazette',
    sourceDate: '2026-03-01',
    relatedRuleIds: ['speed'],
  };
  await openRules({ guides: [ferry] });
  await tap('Conditions', 'tab');
  await tap(/Ferries/);
  for (const text of ['Folded only.', 'Made-up Gazette', '1 March 2026', DISCLAIMER]) await see(text);
  await tap(/Top speed/);
  await see('No faster than 25 km/h.');
  await see('Ferries');
});
