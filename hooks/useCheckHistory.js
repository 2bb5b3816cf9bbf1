import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback } from 'react';

import { clearCheckRecords, listCheckRecords, saveCheckRecord } from '../db/checkRecords';
import { LANGUAGE_NAMES } from '../i18n';
import { usePlaceStore } from '../stores/placeStore';
import { QUERY_KEYS } from '../stores/queryKeys';
import { answerWording } from './useAnswerWording';
import { useCheckedNames } from './useCheckedNames';
import { useContent } from './useContent';
import { useDatabaseWrite, usePagedRead } from './useDatabaseAccess';

const HISTORY = QUERY_KEYS.checkRecords;

/** Read only while its screen is in view, and from its first page on each visit. */
export const useCheckHistory = () =>
  usePagedRead(HISTORY, listCheckRecords, { enabled: useIsFocused(), gcTime: 0 });

export const useClearCheckHistory = () => useDatabaseWrite(clearCheckRecords, [HISTORY]);

function useCheckSnapshot(clues, assessment) {
  const content = useContent();
  const names = useCheckedNames(clues);
  const ineCode = usePlaceStore(({ place }) => place?.ineCode ?? null);
  if (!names || !assessment) return null;
  const { nickname, model, number } = names;
  const { subject, answer, stateMark, counts } = assessment;
  const wording = Object.fromEntries(
    Object.keys(LANGUAGE_NAMES).map((language) => [language, answerWording(assessment, content, language)]),
  );
  return {
    vehicleId: subject.vehicle?.id ?? null,
    myVehicleId: clues.myVehicleId ?? null,
    ineCode,
    resultSummary: counts,
    shown: {
      nickname,
      model,
      number,
      state: stateMark.key,
      answer: { code: answer.code, tone: answer.tone, wording },
    },
  };
}

/** Adds each result that the screen shows to the history. Takes nulls while nothing is chosen. */
export function useRecordCheck(clues, assessment) {
  // As text, so that an equal result is not written again.
  const snapshot = JSON.stringify(useCheckSnapshot(clues, assessment));
  const { mutate, isError } = useDatabaseWrite(saveCheckRecord, [HISTORY]);
  useFocusEffect(
    useCallback(() => {
      const record = JSON.parse(snapshot);
      if (record) mutate({ id: randomUUID(), ...record });
    }, [snapshot, mutate]),
  );
  return { failed: isError };
}
