export async function rules({ phone, words, stop, back }) {
  await phone.tab(words.tabs.Rules);
  for (const [segment, sample] of Object.entries({
    regulations: '25 km/h',
    conditions: /152\.1/,
    infractions: '200',
  })) {
    await phone.tab(words.law.segments[segment]);
    await stop(segment, phone.row(sample).first());
    await phone.row(sample).first().click();
    await stop(`${segment}-detail`, phone.button(words.common.back));
    await back();
  }
  await phone.field(words.law.field).fill('zzzz');
  await stop('rules-no-match', phone.heading(words.law.noMatch));
}
