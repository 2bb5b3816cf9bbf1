export async function search({ phone, words, stop, back }) {
  const query = phone.field(words.search.field);
  await stop('search', phone.heading(words.search.mainBrands));
  await phone.tap('Segway');
  await stop('search-brand', phone.row(/^Segway ./).first());
  await query.fill('niu kqi3');
  await stop('search-similar', phone.heading(words.search.similar));
  await query.fill('zzzz');
  await stop('search-no-match', phone.heading(words.search.noMatch));
  await phone.tap(words.search.clearFilters);
  await phone.tap(words.filters.title);
  await phone.field(`${words.filters.massKg}: ${words.filters.min}`).fill('20,5');
  await phone.field(`${words.filters.massKg}: ${words.filters.max}`).fill('10');
  await phone.page.getByRole('checkbox').first().click();
  await phone.tap(words.filters.apply);
  await stop('advanced', phone.text(words.filters.errors.reversedRange));
  await phone.field(`${words.filters.massKg}: ${words.filters.max}`).fill('25');
  await phone.tap(words.filters.apply);
  await stop('search-filtered', phone.button(words.search.clearFilters));
  await phone.tap(words.search.clearFilters);
  await query.fill('4pro xiaomi');
  await stop('search-results', phone.text(words.search.sharedName));
  await phone.row('B1030').click();
  await stop('sheet', phone.button(words.vehicle.check));
  await stop('sheet-end', phone.text(words.vehicle.source));
  await back();
  await phone.tap(words.common.clearText);
  await stop('search-recent', phone.button('4pro xiaomi'));
}
