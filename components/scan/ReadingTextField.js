import { TextField } from '../design-system';

export const ReadingTextField = (fieldProps) => (
  <TextField
    variant="codeInput"
    autoCapitalize="characters"
    // Documents carry owners' names, which the keyboard must not learn.
    autoComplete="off"
    autoCorrect={false}
    spellCheck={false}
    {...fieldProps}
  />
);
