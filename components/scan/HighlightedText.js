import { Text } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { highlightedLines } from '../../utils/highlights';
import { AppText } from '../design-system';

/** The lines of what was read that hold a match, with the matched text marked. */
export function HighlightedText({ text, highlights }) {
  const colors = useColors();
  const marked = { backgroundColor: colors.highlight, color: colors.text };
  return highlightedLines(text, highlights).map((pieces) => (
    <AppText key={pieces[0].start} variant="smallCode" tone="muted">
      {pieces.map((piece) => (
        <Text key={piece.start} style={piece.isMarked && marked}>
          {piece.text}
        </Text>
      ))}
    </AppText>
  ));
}
