export async function rules({ phone, words, stop, back }) {
  const { law } = words;
  const search = (text) => phone.field(law.field).fill(text);
  async function visit(name, sample) {
    await phone.row(sample).first().click();
    await stop(name, phone.button(words.common.back));
    await back();
  }

  await phone.tab(words.tabs.Rules);
  for (const [segment, sample] of Object.entries({
    regulations: '25 km/h',
    conditions: '2027',
    infractions: '200',
  })) {
    await phone.tab(law.segments[segment]);
    await stop(segment, phone.heading(law.topics.certificate));
    await visit(`${segment}-detail`, sample);
  }

  await search('sin seguro');
  await stop('rules-results', phone.row('300').first());
  await visit('fine-with-range', '300');
  await search('Renfe');
  await visit('guide', 'Renfe');
  await phone.tab(law.segments.infractions);
  await stop('rules-match-elsewhere', phone.button(law.searchAll));
  await search('¿puedo ir?');
  await stop('rules-no-subject', phone.text(law.addSubject).last());
  await search('zzzz');
  await stop('rules-no-match', phone.heading(law.noMatch));
  await search('');
}
