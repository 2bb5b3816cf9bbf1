import { EmptyState, ListPage, Row } from '../components/design-system';
import { NoCatalog } from '../components/updates/NoCatalog';
import { useContent } from '../hooks/useContent';
import { useContentText } from '../hooks/useContentText';

const newestFirst = (left, right) => Date.parse(right.publishedAt) - Date.parse(left.publishedAt);

export default function NewsScreen({ navigation }) {
  const { t, textOf } = useContentText();
  const content = useContent();
  if (!content) return <NoCatalog />;
  return (
    <ListPage
      data={[...content.news].sort(newestFirst)}
      renderItem={({ item }) => (
        <Row
          standalone
          title={textOf(item, 'title')}
          subtitle={t('common.date', { date: item.publishedAt })}
          onPress={() => navigation.navigate('NewsItem', { id: item.id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="newspaper-outline" title={t('news.empty')} hint={t('news.emptyHint')} />
      }
    />
  );
}
