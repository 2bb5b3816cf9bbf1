import { see, setUpPhone, tap, type } from '../support/renderApp';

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
