/** Most desktop browsers have no share sheet, so the file is saved instead. */
export async function shareTextFile({ fileName, text }) {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = fileName;
  link.click();
}
