import { useNavigation } from '@react-navigation/native';

import { nextMilestone } from '../../domain/answer/milestones';
import { useContent } from '../../hooks/useContent';
import { useContentText } from '../../hooks/useContentText';
import { useLegalDay } from '../../hooks/useLegalDay';
import { AppText, FeaturedIcon, Row } from '../design-system';

/** The next legal date in the content, or nothing once all have passed. */
export function NextLegalDate() {
  const { t, textOf } = useContentText();
  const navigation = useNavigation();
  const content = useContent();
  const day = useLegalDay();
  const next = content && nextMilestone(content.milestones, day);
  if (!next) return null;

  const { milestone, daysLeft } = next;
  return (
    <Row
      standalone
      leading={<FeaturedIcon name="calendar-outline" tone="accent" />}
      onPress={milestone.ruleId ? () => navigation.push('Rule', { id: milestone.ruleId }) : undefined}
    >
      <AppText variant="overline" tone="accent">
        {daysLeft === 0 ? t('answer.today') : t('answer.daysLeft', { count: daysLeft })}
      </AppText>
      <AppText variant="strong">{t('common.date', { date: milestone.day })}</AppText>
      <AppText variant="secondary" tone="muted">
        {textOf(milestone, 'text')}
      </AppText>
    </Row>
  );
}
