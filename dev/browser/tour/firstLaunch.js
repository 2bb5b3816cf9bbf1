const MANIFEST = '**/manifest.json*';
const BUNDLE = '**/bundle-*.json*';

async function withoutSignature(route) {
  const response = await route.fetch();
  await route.fulfill({ response, json: { ...(await response.json()), signature: undefined } });
}

export async function firstLaunch({ phone, words, stop }) {
  const { context } = phone;
  await context.route(MANIFEST, (route) => route.abort());
  await phone.launch();
  await stop('welcome', phone.heading(words.welcome.title));
  await phone.tap(words.welcome.acknowledge);
  await stop('no-catalog', phone.heading(words.updates.noCatalog));

  await context.route(MANIFEST, withoutSignature);
  await phone.tap(words.updates.phases.idle);
  await stop('no-catalog-unsigned', phone.text(words.updates.failures.unsigned));

  const neverAnswer = () => {};
  await context.route(BUNDLE, neverAnswer);
  await context.unroute(MANIFEST);
  await phone.launch();
  await stop(
    'first-download',
    phone.page.getByRole('progressbar', { name: words.updates.phases.downloading }),
  );
  await context.unroute(BUNDLE);
  await phone.launch();
}
