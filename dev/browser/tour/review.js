export async function review({ phone, words, stop, back }) {
  await stop('scan-review', phone.heading(words.review.identified));
  const text = phone.field(words.review.scannedText);
  await text.fill('Titular: Nuria Quesada');
  await stop('scan-not-found', phone.heading(words.review.notFound));
  await text.fill('NAVEE XT5 Max EU\nNº de certificado: B1097');
  await stop('scan-disagrees', phone.text(words.review.notices.numberDisagrees.text));
  await phone.row('SEGWAY').click();
  await stop('sheet-warning', phone.text(words.warnings.numberDisagrees.title));
  await phone.tap(words.vehicle.save);
  await stop('sheet-confirm', phone.button(words.vehicle.confirm.number.yes));
  await phone.tap(words.common.cancel);
  await back();
}
