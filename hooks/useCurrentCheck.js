import { useEffect, useMemo } from 'react';

import { saveCheckRecord } from '../db/checkRecords';
import { checkVehicle } from '../domain/check/checkVehicle';
import { resolveSubject } from '../domain/check/subject';
import { useCheckStore } from '../stores/checkStore';
import { usePlaceStore } from '../stores/placeStore';
import { QUERY_KEYS } from '../stores/queryKeys';
import { useDatabaseWrite } from './useDatabaseAccess';
import { useLegalDay } from './useLegalDay';
import { useMyVehicles } from './useMyVehicles';

/** The check of the chosen vehicle, null while there is none. Records it in the history, once. */
export function useCurrentCheck(content) {
  const { checkId, choice } = useCheckStore();
  const { place } = usePlaceStore();
  const myVehicles = useMyVehicles().data;
  const day = useLegalDay();
  const { mutate: record, isError: recordFailed } = useDatabaseWrite(saveCheckRecord, [
    QUERY_KEYS.checkRecords,
  ]);

  const check = useMemo(() => {
    const subject = choice && content && resolveSubject(choice, content.vehicles, myVehicles ?? []);
    return subject && { ...subject, ...checkVehicle(subject.vehicle, content, day), day };
  }, [choice, content, myVehicles, day]);

  useEffect(() => {
    if (!check) return;
    record({
      id: checkId,
      vehicleId: check.vehicle.id,
      myVehicleId: check.saved?.id ?? null,
      ineCode: place?.ineCode ?? null,
      resultSummary: { ...check.counts, warning: check.warning },
    });
  }, [check, checkId, place, record]);

  return { check, recordFailed };
}
