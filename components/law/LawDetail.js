import { useContentText } from '../../hooks/useContentText';
import { AppText, Panel, Row, RowGroup, SectionHeader } from '../design-system';
import { MarkdownText } from '../MarkdownText';

/** The title and text of a rule, an infraction or a guide. `children` go between the two. */
export function LawText({ row, field, children }) {
  const { textOf } = useContentText();
  return (
    <Panel>
      <AppText variant="section" role="heading" aria-level={2}>
        {textOf(row, 'title')}
      </AppText>
      {children}
      <MarkdownText text={textOf(row, field)} />
    </Panel>
  );
}

export function LegalBasis({ row }) {
  const { t, textOf } = useContentText();
  const dateText = (date) => (date ? t('common.date', { date }) : t('common.noData'));
  return (
    <RowGroup>
      <Row title={t('law.legalRef')} subtitle={textOf(row, 'legalRef')} />
      <Row title={t('law.effectiveFrom')} subtitle={dateText(row.effectiveFrom)} />
      {row.effectiveUntil && <Row title={t('law.effectiveUntil')} subtitle={dateText(row.effectiveUntil)} />}
    </RowGroup>
  );
}

export const RelatedRows = ({ title, rows }) =>
  rows.length > 0 && (
    <>
      <SectionHeader title={title} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
