const DATA_SHEET = `FICHA DE CARACTERÍSTICAS TÉCNICAS VMP
Marca NIU
Modelo KQi2 Pro
Número de certificación B1041
Masa en orden de marcha del vehículo 16,2 kg
Velocidad máxima (km/h) 25
Potencia nominal 300 W
Autoequilibrado NO`;

/** Starts with the camera about to read the sample plate. */
export async function review({ phone, words: { review: said, vehicle }, stop, back }) {
  const text = phone.field(said.scannedText);
  async function correct(name, corrected, landmark) {
    await text.fill(corrected);
    await text.blur();
    await landmark.scrollIntoViewIfNeeded();
    await stop(name, landmark);
  }
  const notice = (code) => phone.text(said.notices[code].text);

  await stop('scan-review', phone.heading(said.identified));
  await correct('scan-data-sheet', DATA_SHEET, phone.heading(said.kinds.dataSheet));
  await correct('scan-not-found', 'Titular: Nuria Quesada', phone.heading(said.notFound));
  await correct('scan-by-name', 'Xiaomi Electric Scooter 5 Max', phone.heading(said.possible));
  await correct('scan-z-code', 'M 1038 LGB\nZ0000', notice('uncertifiedLabel'));
  await correct('scan-too-fast', 'NIU KQi2 Pro\nB1041 2025 45 km/h', notice('tooFast'));
  await correct('scan-disagrees', 'NAVEE XT5 Max EU\nNº de certificado: B1041', notice('numberDisagrees'));
  await phone.row('KQi2 Pro').click();
  await stop('sheet-warning', phone.button(vehicle.share));
  await back();
}
