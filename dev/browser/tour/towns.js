const PLACES = {
  approximate: { latitude: 41.3717, longitude: 2.125, accuracy: 1500 },
  atSea: { latitude: 39, longitude: 6, accuracy: 20 },
};

export async function towns({ phone, words, stop }) {
  const { place } = words;
  const locate = async (where) => {
    await phone.context.setGeolocation(PLACES[where]);
    await phone.tap(place.useLocation);
  };
  await phone.tab(words.tabs.Check);
  await phone.tap(place.useLocation);
  await stop('location-denied', phone.text(place.outcomes.denied));
  await phone.tap(place.chooseByHand);
  await phone.field(place.field).fill('zzzz');
  await stop('town-no-match', phone.heading(place.noMatch));
  await phone.field(place.field).fill('barce');
  await stop('town-picker', phone.text(place.hasLocalRules));
  await phone.text(place.hasLocalRules).click();
  await stop('town-chosen', phone.button(place.statuses.verified));
  await phone.tap(place.statuses.verified);
  await stop('town-rules', phone.heading(words.check.sections.municipal));
  await phone.context.grantPermissions(['geolocation']);
  await locate('approximate');
  await stop('town-to-confirm', phone.text(place.outcomes.choose));
  await locate('atSea');
  await stop('location-at-sea', phone.text(place.outcomes.noMatch));
  await phone.tap(place.chooseByHand);
  await phone.page.getByRole('dialog').getByText('Madrid').first().click();
  await stop('town-unverified', phone.text(place.councilLinkHint));
}
