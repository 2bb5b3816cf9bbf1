import { assess } from '../domain/answer/assess';
import { useContent } from './useContent';
import { useLegalDay } from './useLegalDay';

/**
 * Today's assessment of a scooter. Null without clues, or before the first download.
 * @returns {import('../domain/answer/assess').Assessment | null}
 */
export function useAssessment(clues) {
  const content = useContent();
  const day = useLegalDay();
  return clues && content ? assess(clues, content, day) : null;
}
