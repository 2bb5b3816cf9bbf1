import { useTranslation } from 'react-i18next';

import { hasEnded } from '../../domain/check/legalDay';
import { useContent } from '../../hooks/useContent';
import { useLegalDay } from '../../hooks/useLegalDay';
import { RelatedRows } from './LawDetail';
import { RuleRow } from './LawRows';

export function RelatedRules({ ids }) {
  const { t } = useTranslation();
  const { rules } = useContent();
  const day = useLegalDay();
  const rows = rules
    .filter((rule) => ids.includes(rule.id) && !hasEnded(rule, day))
    .map((rule) => <RuleRow key={rule.id} rule={rule} day={day} />);
  return <RelatedRows title={t('law.relatedRules')} rows={rows} />;
}
