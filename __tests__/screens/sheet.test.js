import { screen } from '@testing-library/react-native';

import { madeUpBundle, madeUpVehicle } from '../support/madeUpContent';
import { openSheet, see, setUpPhone } from '../support/renderApp';

const DISCLAIMER = /informational support only/;
const phone = setUpPhone();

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
  await see(/possibly sold as Brisa City/i);
  await see('Personal transport');
  await see(DISCLAIMER);
  expect(screen.getAllByText('unofficial')).toHaveLength(4);
  expect(screen.getAllByText('required for certification')).toHaveLength(3);
  expect(screen.getAllByText('no data')).toHaveLength(3);
});
