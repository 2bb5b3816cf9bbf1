import { AppText, Panel, ScrollPage } from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { MarkdownText } from '../components/MarkdownText';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { findById } from '../domain/catalog';
import { useContent } from '../hooks/useContent';
import { useContentText } from '../hooks/useContentText';

export default function NewsItemScreen({ route }) {
  const { t, textOf } = useContentText();
  const item = findById(useContent().news, route.params.id);
  if (!item) return <RemovedByUpdate />;
  return (
    <ScrollPage>
      <Panel>
        <AppText variant="overline" tone="primary">
          {t('common.date', { date: item.publishedAt })}
        </AppText>
        <AppText variant="section" role="heading" aria-level={2}>
          {textOf(item, 'title')}
        </AppText>
        <MarkdownText text={textOf(item, 'body')} />
      </Panel>
      <Disclaimer />
    </ScrollPage>
  );
}
