import { useTranslation } from 'react-i18next';

import { useEditableReading } from '../../hooks/useEditableReading';
import { TextField } from '../design-system';
import { ReadingResults } from './ReadingResults';

/** What was `scanned`, or an empty field to type in, with its matches ranked again on every keystroke. */
export function ReadingEditor({ scanned = null, autoFocus }) {
  const { t } = useTranslation();
  const { text, setText, reading } = useEditableReading(scanned);
  return (
    <>
      <TextField
        label={t(scanned ? 'review.scannedText' : 'review.typedText')}
        hint={t(scanned ? 'review.scannedHint' : 'review.typedHint')}
        variant="codeInput"
        value={text}
        onChangeText={setText}
        multiline={Boolean(scanned)}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        // Documents carry owners' names, which the keyboard must not learn.
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      {(scanned || reading.text.trim() !== '' || reading.notices.length > 0) && (
        <ReadingResults reading={reading} />
      )}
    </>
  );
}
