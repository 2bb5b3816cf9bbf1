import { screen } from '@testing-library/react-native';

import { madeUpBundle, madeUpInfraction, madeUpRule, madeUpVehicle } from '../support/madeUpContent';
import { openSheet, openTab, see, setUpPhone, tap, type } from '../support/renderApp';

const DISCLAIMER = /informational support only/;
const phone = setUpPhone();

test('Search narrows as the user types, and by the Advanced filters', async () => {
  await phone.open();
  await type('Brand, model or certificate', 'RAFAGA');
  await see('1 vehicle');
  await tap('Advanced');
  await type('Power (W): From', '1.000');
  await tap('Apply');
  await see(/Write thousands without a separator/);
  await type('Power (W): From', '');
  await tap('Zorzal');
  await tap('Expired', 'checkbox');
  await tap('Apply');
  await see('0 vehicles · 2 filters');
  await tap('Clear filters');
  await see('Zorzal Ráfaga 30');
});

test('the sheet marks gaps, unofficial figures, guaranteed equipment and an undated source', async () => {
  const vehicle = madeUpVehicle({
    massKg: null,
    verifiedAt: null,
    figuresTrust: 'comparator',
    aliases: [{ name: 'Brisa City', confirmed: false }],
  });
  await phone.open(madeUpBundle({ vehicles: [vehicle] }));
  await openSheet('Brisa 2');
  await see('undated source');
  await see('possibly sold as Brisa City');
  await see('Personal transport');
  await see(DISCLAIMER);
  expect(screen.getAllByText('unofficial')).toHaveLength(4);
  expect(screen.getAllByText('required for certification')).toHaveLength(3);
  expect(screen.getAllByText('no data')).toHaveLength(3);
});

test('Rules leads from each list to a detail, and from there to what is related', async () => {
  const future = madeUpRule({
    id: 'flag',
    kind: 'restriction',
    title: 'Fly a flag',
    effectiveFrom: '2999-01-01',
    field: null,
    operator: null,
    value: null,
  });
  await phone.open(
    madeUpBundle({ rules: [madeUpRule(), future], infractions: [madeUpInfraction({ severity: null })] }),
  );
  await openTab('Rules');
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
  await type('Search this list', 'speed');
  await see('Nothing matches in this list');
});
