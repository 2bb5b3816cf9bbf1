export async function more({ phone, words, stop, back }) {
  const visit = async (screen, name, landmark) => {
    await phone.row(words.titles[screen]).click();
    await stop(name, landmark.first());
  };
  await visit('News', 'news', phone.row('2026'));
  await phone.row('2026').first().click();
  await stop('news-item', phone.heading(words.titles.NewsItem));
  await back();
  await back();
  await visit('Language', 'language', phone.text('English'));
  await back();
  await visit('About', 'about', phone.text(words.about.independence));
  await back();
  await visit('DataStatus', 'data-status', phone.text(words.updates.version));
  await phone.goOffline();
  await phone.tap(words.updates.phases.idle);
  const failure = phone.page.getByText(words.updates.failed.split('{{')[0]).and(phone.reachable);
  await stop('data-status-failed', failure);
  await phone.tab(words.tabs.Search);
  await stop('search-update-failed', failure);
}
