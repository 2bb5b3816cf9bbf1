import { useTranslation } from 'react-i18next';

import { mainBrands } from '../../domain/search/catalogIndex';
import { setSearchQuery } from '../../stores/searchStore';
import { ChipStrip, SectionHeader, Stack } from '../design-system';

// The space lets the user go straight on to type the model.
const searchBrand = (name) => setSearchQuery(`${name} `);

export function MainBrands({ content }) {
  const { t } = useTranslation();
  return (
    <Stack>
      <SectionHeader title={t('search.mainBrands')} />
      <ChipStrip labels={mainBrands(content)} onPick={searchBrand} />
    </Stack>
  );
}
