import { useTranslation } from 'react-i18next';

import { useEditableReading } from '../../hooks/useEditableReading';
import { useCheckStore } from '../../stores/checkStore';
import { UseInCheckButton } from '../answer/UseInCheckButton';
import { ReadingResults } from './ReadingResults';
import { ReadingTextField } from './ReadingTextField';

const PLATE_WORDS = { label: 'review.typedText', hint: 'review.typedHint' };
const DATA_SHEET_WORDS = { label: 'answer.document.typedLabel', hint: 'answer.document.typedHint' };

/** One line to type a plate in, or the data sheet that Check asked for, with the result straight under it. */
export function ReadingEditor({ autoFocus }) {
  const { t } = useTranslation();
  const { text, setText, reading } = useEditableReading(null);
  const awaitsDocument = useCheckStore((check) => check.awaitsDocument);
  const words = awaitsDocument ? DATA_SHEET_WORDS : PLATE_WORDS;
  const hasText = reading.text.trim() !== '';
  // Figures typed for Check name no vehicle, and "not found" would read as a failure.
  const isOnlyFigures = awaitsDocument && reading.matches.length === 0 && reading.notices.length === 0;
  return (
    <>
      <ReadingTextField
        label={t(words.label)}
        hint={hasText ? undefined : t(words.hint)}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
      />
      {hasText && <UseInCheckButton reading={reading} />}
      {hasText && !isOnlyFigures && <ReadingResults reading={reading} isTyped />}
    </>
  );
}
