import { Row, RowGroup, ScrollPage } from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { LawText, RelatedRows } from '../components/law/LawDetail';
import { GuideRow } from '../components/law/LawRows';
import { RelatedRules } from '../components/law/RelatedRules';
import { RemovedByUpdate } from '../components/updates/RemovedByUpdate';
import { findById } from '../domain/catalog';
import { useContent } from '../hooks/useContent';
import { useContentText } from '../hooks/useContentText';

export default function GuideScreen({ route }) {
  const { t, textOf } = useContentText();
  const { guides } = useContent();
  const guide = findById(guides, route.params.id);
  if (!guide) return <RemovedByUpdate />;

  const { topic, sourceDate, effectiveFrom } = guide;
  const others = guides.filter((other) => other !== guide && topic && other.topic === topic);
  return (
    <ScrollPage>
      <LawText row={guide} field="body" />
      <RowGroup>
        {effectiveFrom && (
          <Row title={t('law.reportedFrom')} subtitle={t('common.date', { date: effectiveFrom })} />
        )}
        <Row title={t('law.sources')} subtitle={textOf(guide, 'sourceText')} />
        <Row
          title={t('law.sourceDate')}
          subtitle={sourceDate ? t('common.date', { date: sourceDate }) : t('law.undated')}
        />
      </RowGroup>
      <Disclaimer />
      <RelatedRules ids={guide.relatedRuleIds} />
      <RelatedRows
        title={t('law.sameTopic')}
        rows={others.map((other) => (
          <GuideRow key={other.id} guide={other} />
        ))}
      />
    </ScrollPage>
  );
}
