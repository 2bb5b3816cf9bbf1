import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { FeaturedIcon, Row, RowGroup, ScrollPage, SectionHeader } from '../components/design-system';

const GROUPS = [
  { name: 'yours', tone: 'primary', icons: { MyVehicles: 'bookmark-outline', CheckHistory: 'time-outline' } },
  {
    name: 'content',
    tone: 'accent',
    icons: { News: 'newspaper-outline', DataStatus: 'cloud-download-outline' },
  },
  { name: 'app', tone: 'info', icons: { Language: 'language-outline', About: 'information-circle-outline' } },
];

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScrollPage>
      {GROUPS.map(({ name, tone, icons }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`more.groups.${name}`)} />
          <RowGroup>
            {Object.entries(icons).map(([screen, icon]) => (
              <Row
                key={screen}
                leading={<FeaturedIcon name={icon} tone={tone} />}
                title={t(`titles.${screen}`)}
                subtitle={t(`more.hints.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollPage>
  );
}
