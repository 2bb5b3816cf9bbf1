export async function check({ phone, words, stop }) {
  const { answer, questions } = words;
  const { sections, verdicts } = words.check;
  const answerCard = phone.group(answer.title);
  const reply = (name) => answerCard.getByRole('button', { name: answer.replies[name], exact: true }).click();
  const pickVehicle = async (query) => {
    await phone.tab(words.tabs.Search);
    await phone.field(words.search.field).fill(query);
    await phone.row(query).first().click();
    await stop(`sheet-${query.toLowerCase().replace(' ', '-')}`, answerCard);
    await phone.tap(words.vehicle.check);
    await phone.tab(words.tabs.Search);
    await phone.tap(words.common.back);
    await phone.field(words.search.field).fill('');
    await phone.tab(words.tabs.Check);
  };

  await pickVehicle('B1087');
  await stop('check-pass', phone.text(verdicts.pass));
  await reply('yes');
  await phone.tap(answer.reasons);
  await stop('check-confirmed', answerCard);
  await phone.group(sections.steps).getByRole('button').first().click();
  for (const section of ['steps', 'facts', 'requirements', 'unseen', 'municipal']) {
    await stop(`check-${section}`, phone.group(sections[section]));
  }

  await pickVehicle('B1011');
  await reply('another');
  await phone.field(questions.plateNumber.label).fill('B1033');
  await phone.tap(questions.submit);
  await stop('check-other-version', phone.text(answer.questions.sameModel));

  await pickVehicle('King GTR');
  await stop('check-not-a-vmp', phone.text(verdicts.fail));

  await pickVehicle('Max G30');
  await stop('check-unlisted', phone.text(verdicts.fail));
  await reply('no');
  await stop('check-allowance', answerCard);
  for (const section of ['options', 'requirements', 'infractions']) {
    await stop(`check-allowance-${section}`, phone.group(sections[section]));
  }

  await phone.row(words.check.giveFacts).click();
  await stop('questions', phone.text(questions.intro));
  await phone.field(questions.powerW.label).fill('1.000');
  await phone.tap(questions.submit);
  await stop('questions-error', phone.text(questions.errors.ambiguousNumber));
  await phone.field(questions.powerW.label).fill('');
  await phone.field(questions.massKg.label).fill('26,5');
  await phone.tap(questions.submit);
  await stop('check-heavy', phone.group(sections.options));
}
