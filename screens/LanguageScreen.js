import { useTranslation } from 'react-i18next';

import { Icon, Row, RowGroup, ScrollPage } from '../components/design-system';
import { LANGUAGE_NAMES } from '../i18n';
import { chooseLanguage, usePreferencesStore } from '../stores/preferencesStore';

export default function LanguageScreen() {
  const { t } = useTranslation();
  const chosen = usePreferencesStore((preferences) => preferences.language);
  const options = [[null, t('more.deviceLanguage')], ...Object.entries(LANGUAGE_NAMES)];
  return (
    <ScrollPage>
      <RowGroup role="radiogroup" aria-label={t('titles.Language')}>
        {options.map(([language, name]) => (
          <Row
            key={String(language)}
            role="radio"
            aria-checked={language === chosen}
            title={name}
            trailing={
              <Icon
                name={language === chosen ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                tone="primary"
              />
            }
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}
