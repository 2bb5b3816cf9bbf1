export async function firstLaunch({ phone, words, stop }) {
  const refuse = (route) => route.abort();
  await phone.context.route('**/manifest.json*', refuse);
  await phone.launch();
  await stop('welcome', phone.heading(words.welcome.title));
  await phone.tap(words.welcome.acknowledge);
  await stop('no-catalog', phone.heading(words.updates.noCatalog));
  await phone.context.unroute('**/manifest.json*', refuse);
  await phone.launch();
}
