import { useContentText } from '../../hooks/useContentText';
import { AppText, Panel, Row, RowGroup, ScrollPage, SectionHeader } from '../design-system';
import { Disclaimer } from '../Disclaimer';
import { MarkdownText } from '../MarkdownText';

/** The page of a rule or an infraction. `children` go between its title and its text. */
export function LawDetail({ row, textField, relatedTitle, relatedRows, children }) {
  const { t, textOf } = useContentText();
  const dateText = (date) => (date ? t('common.date', { date }) : t('common.noData'));
  return (
    <ScrollPage>
      <Panel>
        <AppText variant="section" role="heading" aria-level={2}>
          {textOf(row, 'title')}
        </AppText>
        {children}
        <MarkdownText text={textOf(row, textField)} />
      </Panel>
      <RowGroup>
        <Row title={t('law.legalRef')} subtitle={textOf(row, 'legalRef')} />
        <Row title={t('law.effectiveFrom')} subtitle={dateText(row.effectiveFrom)} />
        {row.effectiveUntil && (
          <Row title={t('law.effectiveUntil')} subtitle={dateText(row.effectiveUntil)} />
        )}
      </RowGroup>
      <Disclaimer />
      {relatedRows.length > 0 && (
        <>
          <SectionHeader title={relatedTitle} />
          <RowGroup>{relatedRows}</RowGroup>
        </>
      )}
    </ScrollPage>
  );
}
