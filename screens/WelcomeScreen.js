import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, FeaturedIcon, PillButton, Row, RowGroup } from '../components/design-system';
import { StandalonePage } from '../components/StandalonePage';
import { spacing } from '../theme';

const POINTS = [
  { icon: 'information-circle-outline', title: 'welcome.guidanceTitle', text: 'common.disclaimer' },
  { icon: 'flag-outline', title: 'about.independenceTitle', text: 'about.independence' },
  { icon: 'lock-closed-outline', title: 'welcome.privateTitle', text: 'welcome.private' },
];

export default function WelcomeScreen({ onAcknowledge }) {
  const { t } = useTranslation();
  return (
    <StandalonePage>
      <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
        {t('welcome.title')}
      </AppText>
      <AppText tone="muted">{t('welcome.purpose')}</AppText>
      <RowGroup>
        {POINTS.map(({ icon, title, text }) => (
          <Row key={title} leading={<FeaturedIcon name={icon} />} title={t(title)} subtitle={t(text)} />
        ))}
      </RowGroup>
      <PillButton label={t('welcome.acknowledge')} onPress={onAcknowledge} style={styles.action} />
    </StandalonePage>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
  action: { marginTop: 'auto' },
});
