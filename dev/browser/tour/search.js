export async function search({ phone, words, stop, back }) {
  const query = phone.field(words.search.field);
  await stop('search', phone.row('B1090'));
  await query.fill('zzzz');
  await stop('search-no-match', phone.heading(words.search.noMatch));
  await phone.tap(words.search.clearFilters);
  await phone.tap(words.filters.title);
  await phone.field(`${words.filters.massKg}: ${words.filters.min}`).fill('20,5');
  await phone.field(`${words.filters.massKg}: ${words.filters.max}`).fill('10');
  await phone.page.getByRole('checkbox').first().click();
  await phone.tap(words.filters.apply);
  await stop('advanced', phone.text(words.filters.errors.reversedRange));
  await phone.tap(words.common.close);
  await query.fill('4pro xiaomi');
  await stop('search-results', phone.row('B1030'));
  await phone.row('B1030').click();
  await stop('sheet', phone.button(words.vehicle.check));
  await stop('sheet-end', phone.text(words.vehicle.source));
  await back();
  await phone.tap(words.common.clearText);
  await stop('search-recent', phone.button('4pro xiaomi'));
}
