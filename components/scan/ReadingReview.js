import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEditableReading } from '../../hooks/useEditableReading';
import { UseInCheckButton } from '../answer/UseInCheckButton';
import { ReadingFields } from './ReadingFields';
import { ReadingResults } from './ReadingResults';
import { ReadingTextField } from './ReadingTextField';

/** The result, then the fields that it rests on, then the text. Both follow any correction of the text. */
export function ReadingReview({ scanned }) {
  const { t } = useTranslation();
  const { text, setText, reading } = useEditableReading(scanned);
  // A browser's text area does not grow with its text.
  const [textHeight, setTextHeight] = useState();
  return (
    <>
      <UseInCheckButton reading={reading} />
      <ReadingResults reading={reading} />
      <ReadingFields reading={reading} />
      <ReadingTextField
        label={t('review.scannedText')}
        hint={t('review.scannedHint')}
        value={text}
        onChangeText={setText}
        multiline
        scrollEnabled={false}
        onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
        style={[styles.text, { minHeight: textHeight }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'stretch' },
});
