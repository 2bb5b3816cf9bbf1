export async function check({ phone, words, stop }) {
  const { sections } = words.check;
  const pickVehicle = async (current, query) => {
    await phone.row(current).first().click();
    await phone.field(words.search.field).fill(query);
    await phone.page.getByRole('dialog').getByText(query).first().click();
  };
  await phone.tab(words.tabs.Check);
  await pickVehicle(words.check.chooseVehicle, 'B1087');
  await stop('check-pass', phone.heading(words.check.verdicts.pass));
  for (const section of ['requirements', 'unseen', 'infractions', 'municipal']) {
    await stop(`check-${section}`, phone.group(sections[section]));
  }
  await pickVehicle('ADASMART Tank', 'Max G30');
  await stop('check-unlisted', phone.heading(words.check.verdicts.fail));
  await pickVehicle('Max G30', 'Wolf King GTR');
  await stop('check-not-a-vmp', phone.heading(words.check.verdicts.fail));
}
