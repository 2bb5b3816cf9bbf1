import { useTranslation } from 'react-i18next';

import { useEditableReading } from '../../hooks/useEditableReading';
import { ReadingResults } from './ReadingResults';
import { ReadingTextField } from './ReadingTextField';

/** One line to type a plate in, with its matches straight under it. */
export function ReadingEditor({ autoFocus }) {
  const { t } = useTranslation();
  const { text, setText, reading } = useEditableReading(null);
  const hasText = reading.text.trim() !== '';
  return (
    <>
      <ReadingTextField
        label={t('review.typedText')}
        hint={hasText ? undefined : t('review.typedHint')}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
      />
      {hasText && <ReadingResults reading={reading} isTyped />}
    </>
  );
}
