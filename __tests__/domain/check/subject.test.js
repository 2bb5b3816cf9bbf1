import { resolveSavedVehicle } from '../../../domain/check/subject.js';
import { madeUpBundle } from '../../support/madeUpContent.js';

const { vehicles } = madeUpBundle();

test.each([
  ['q9001', null, 'q9001', 'valid', null],
  ['q9001', 'Q9001', 'q9001', 'valid', null],
  ['q9001', 'Q9002', 'q9001', 'valid', 'savedNumberDiffers'],
  [null, 'Q9002', 'q9002', 'valid', null],
  [null, 'Q0000', null, 'unknown', null],
  [null, null, null, 'unknown', null],
])(
  'linked to %s with the number %s, it is checked as %s (%s)',
  (vehicleId, manualCertificateNo, id, certificateStatus, warning) => {
    expect(resolveSavedVehicle({ vehicleId, manualCertificateNo }, vehicles)).toMatchObject({
      vehicle: { id, certificateStatus },
      warning,
    });
  },
);
