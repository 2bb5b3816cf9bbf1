import { openTab, see, setUpPhone, tap } from '../support/renderApp';

const phone = setUpPhone();

test('News, history, About and Language open from More', async () => {
  await phone.open();
  await openTab('More');
  await tap(/News/);
  await tap(/Test news/);
  await see('Made up for tests.');
  await tap('Back');
  await tap('Back');
  await tap(/Check history/);
  await see('No checks yet');
  await tap('Back');
  await tap(/About/);
  for (const disclosure of [
    /No lawyer has reviewed it/,
    /ML Kit sends Google/,
    /request logs/,
    /www\.ine\.es/,
  ])
    await see(disclosure);
  await tap('Back');
  await tap(/Language/);
  await tap(/Español/, 'radio');
  await see('El del dispositivo');
});
