import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppText, Panel, RowGroup, ScrollPage, SectionHeader } from '../components/design-system';
import { Disclaimer } from '../components/Disclaimer';
import { SourceRow } from '../components/WebLink';

const SECTIONS = {
  independenceTitle: ['independence'],
  contentTitle: ['content', 'catalogLimit'],
  privacyTitle: ['privacyRecords', 'privacyRequests', 'privacyLocation', 'privacyReader'],
  creditsTitle: [
    'creditLaw',
    'creditCatalog',
    'creditMunicipalities',
    'creditPopulations',
    'creditBoundaries',
  ],
};

const LINKS = {
  officialList: 'https://www.dgt.es/nuestros-servicios/tu-vehiculo/vehiculos-de-movilidad-personal-vmp/',
  officialGazette: 'https://www.boe.es/',
  boundariesLicence: 'https://github.com/whosonfirst-data/whosonfirst-data-admin-es/blob/master/LICENSE.md',
  readerTerms: 'https://developers.google.com/ml-kit/terms',
};

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      <Disclaimer />
      {Object.entries(SECTIONS).map(([title, paragraphs]) => (
        <Panel key={title}>
          <AppText variant="section" role="heading" aria-level={2}>
            {t(`about.${title}`)}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="secondary">
              {t(`about.${paragraph}`)}
            </AppText>
          ))}
        </Panel>
      ))}
      <SectionHeader title={t('about.linksTitle')} />
      <RowGroup>
        {Object.entries(LINKS).map(([name, url]) => (
          <SourceRow key={name} title={t(`about.${name}`)} source={url} />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="muted">
        Rodavía {Constants.expoConfig?.version}
      </AppText>
    </ScrollPage>
  );
}
