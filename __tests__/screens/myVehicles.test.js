import { act, screen } from '@testing-library/react-native';

import { listMyVehicles } from '../../db/myVehicles';
import { chooseVehicleToCheck } from '../../stores/checkStore';
import { queryClient } from '../../stores/queryClient';
import { updateNow } from '../../stores/updateStore';
import { madeUpBundle, madeUpVehicle } from '../support/madeUpContent';
import { expectRow, openFromMore, own, seeNo } from '../support/ownerSteps';
import { openSheet, openTab, see, setUpPhone, tap, type } from '../support/renderApp';
import { relaunch } from '../support/updateScenario';

const phone = setUpPhone();

const [BRISA, RAFAGA] = madeUpBundle().vehicles;
const seeButton = (name) => screen.findByRole('button', { name });

async function updateTo(version, vehicles) {
  await phone.project.publish(madeUpBundle({ version, vehicles }));
  await act(updateNow);
}

async function restart() {
  screen.unmount();
  await relaunch();
  queryClient.clear();
  phone.start();
  await seeButton('Edit Rocinante');
}

async function saveFromCheck(clues) {
  await act(async () => chooseVehicleToCheck(clues));
  await openTab('Check');
  await tap('Save to My vehicles');
  await type('Nickname', 'Rocinante');
  await tap('Save');
  await seeButton('Edit Rocinante');
}

test('a doubtful scan is saved as doubtful, until the owner types the number', async () => {
  await phone.open();
  await saveFromCheck({ vehicleId: 'q9001', label: { identity: 'numberUnconfirmed', plateNumber: 'Q9001' } });
  await expectRow('Rocinante', /Check the plate/);
  await tap('Edit Rocinante');
  await see(/The scan did not prove/);
  await type('Certificate number', 'Q9001');
  await tap('Save');
  await expectRow('Rocinante', /Certified scooter/);
});

test('a saved check keeps its answers and ticks through a restart', async () => {
  const step = (id) => ({ id, title: id, summary: 'Made up for tests.', answers: ['certified'] });
  await phone.open(madeUpBundle({ steps: [step('Register'), step('Label'), step('Insure')] }));
  await saveFromCheck({ vehicleId: 'q9003', given: { massKg: 18 } });
  await tap('Back');
  await tap('Yes');
  await tap('Done: Register', 'checkbox');
  await tap('Done: Insure', 'checkbox');

  await restart();
  expect(await act(listMyVehicles)).toMatchObject([
    { manualCertificateNo: 'Q9003', given: { massKg: 18 }, doneSteps: ['Register', 'Insure'] },
  ]);
  await tap('Rocinante');
  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test("Search shows the first few of many, and Check's picker finds any by its nickname", async () => {
  await phone.open();
  const fleet = Array.from({ length: 80 }, (_, number) => [`Fleet ${number}`, { vehicleId: 'q9001' }]);
  await own({ ...Object.fromEntries(fleet), 'El de Íñigo': { vehicleId: 'q9002' } });
  expect(await see(/^Fleet/)).toHaveLength(3);
  await tap('See all 81');
  await seeButton('Edit Fleet 3');

  await tap('Fleet 3');
  await see('Pass: the model meets the requirements tested');
  await tap('Fleet 3');
  expect((await see(/^Fleet/)).length).toBeLessThan(30);
  await seeButton('My scooter is not listed');
  await type('Nickname, model or certificate', 'inigo');
  await tap(/El de Íñigo/);
  await see('Fail: it does not pass this check');
});

describe('after an update', () => {
  test('the end of a certification is told on every list, through restarts, until dismissed', async () => {
    const title = 'No longer listed as certified: Rocinante';
    await phone.open();
    await own({ Rocinante: { vehicleId: 'q9001' }, Babieca: { vehicleId: 'q9002' } });
    await updateTo(2, [madeUpVehicle({ certificateStatus: 'expired' }), RAFAGA]);
    await see('Zorzal Brisa 2 (Q9001) has gone from “Certified” to “Expired”.');

    await restart();
    await see(title);
    await openFromMore(/Data status/);
    await see(title);
    await tap('Got it');
    await seeNo(title);
    await restart();
    await seeNo(title);
  });

  test.each([
    ['linked', { vehicleId: 'q9003' }],
    ['saved by number alone', { given: { plateNumber: 'Q9003' } }],
  ])('a removed model that was %s is told of, and still named', async (_how, clues) => {
    await phone.open();
    await own({ Rocinante: clues });
    await updateTo(2, [BRISA, RAFAGA]);
    await see('No longer in the catalog: Rocinante');
    await see(/An update removed Zorzal Pluma \(Q9003\)/);
    await tap('Got it');
    await seeNo('No longer in the catalog: Rocinante');
    await see('Zorzal Pluma · Q9003 · No longer in the catalog');

    await updateTo(3, madeUpBundle().vehicles);
    await see('Now in the catalog: Rocinante');
    await see('Zorzal Pluma · Q9003');
  });

  test('a model that left while its form was open is reported too', async () => {
    await phone.open();
    await openSheet('Pluma');
    await tap('Save to My vehicles');
    await type('Nickname', '{{before}} $t(common.yes)');
    await updateTo(2, [BRISA, RAFAGA]);
    await seeButton('Catalog vehicle: Zorzal Pluma · Q9003');
    await tap('Save');
    await see('No longer in the catalog: {{before}} $t(common.yes)');
    expect(await act(listMyVehicles)).toMatchObject([{ vehicleId: null, formerVehicleId: 'q9003' }]);
  });
});
