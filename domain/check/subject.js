import { findByCertificate, findById, isSameNumber } from '../catalog.js';

const UNLISTED_VEHICLE = { id: null, certificateStatus: 'unknown' };

export const numberDiffers = (typedNumber, vehicle) =>
  Boolean(typedNumber && vehicle) && !isSameNumber(typedNumber, vehicle.certificateNo ?? '');

/** The catalog entry that a saved vehicle stands for: by its link, else by its number, else an unlisted one. */
export function resolveSavedVehicle({ vehicleId, manualCertificateNo }, vehicles) {
  const linked = findById(vehicles, vehicleId);
  const listed = linked ?? (manualCertificateNo ? findByCertificate(vehicles, manualCertificateNo) : null);
  return {
    vehicle: listed ?? { ...UNLISTED_VEHICLE, certificateNo: manualCertificateNo },
    warning: numberDiffers(manualCertificateNo, linked) ? 'savedNumberDiffers' : null,
  };
}

/** What the user chose to check, as it now stands; null once it has been deleted or has left the catalog. */
export function resolveSubject({ vehicleId, myVehicleId, warning = null }, vehicles, myVehicles) {
  if (myVehicleId) {
    const saved = findById(myVehicles, myVehicleId);
    return saved && { saved, ...resolveSavedVehicle(saved, vehicles) };
  }
  const vehicle = findById(vehicles, vehicleId);
  return vehicle && { saved: null, vehicle, warning };
}
