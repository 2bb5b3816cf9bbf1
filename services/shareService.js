import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareTextFile({ fileName, title, text }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  // The file stays: on Android the receiving app may read it after this call has returned.
  await shareAsync(file.uri, { dialogTitle: title, mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
}
