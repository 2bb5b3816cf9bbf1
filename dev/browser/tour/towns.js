const PLACES = {
  approximate: { latitude: 41.3717, longitude: 2.125, accuracy: 1500 },
  atSea: { latitude: 39, longitude: 6, accuracy: 20 },
};

export async function towns({ phone, words, stop }) {
  const locate = async (place) => {
    await phone.context.setGeolocation(PLACES[place]);
    await phone.tap(words.place.useLocation);
  };
  await phone.tab(words.tabs.Check);
  await phone.tap(words.place.useLocation);
  await stop('check-empty', phone.text(words.place.outcomes.denied));
  await phone.tap(words.place.chooseByHand);
  await phone.field(words.place.field).fill('barce');
  await stop('municipality-picker', phone.text(words.place.hasLocalRules));
  await phone.text(words.place.hasLocalRules).click();
  await phone.context.grantPermissions(['geolocation']);
  await locate('approximate');
  await stop('check-confirm-place', phone.text(words.place.outcomes.choose));
  await locate('atSea');
  await stop('check-unverified', phone.text(words.place.unverified));
}
