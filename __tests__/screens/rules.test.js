import { screen } from '@testing-library/react-native';

import { madeUpBundle, madeUpInfraction, madeUpRule } from '../support/madeUpContent';
import { openTab, see, setUpPhone, tap, type } from '../support/renderApp';

const DISCLAIMER = /informational support only/;
const phone = setUpPhone();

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
  await type('Search this list', 'zzzz');
  await see('Nothing matches in this list');
});
