import { useTranslation } from 'react-i18next';

import { Announcement, LoadingState, ProgressBar, ScrollPage } from '../design-system';

export function PhotoProgress({ download }) {
  const { t } = useTranslation();
  const label = t(download === null ? 'scan.readingPhoto' : 'scan.hints.loadingReader');
  return (
    <ScrollPage>
      <Announcement message={label} />
      <LoadingState label={label} />
      {download !== null && <ProgressBar fraction={download} label={label} />}
    </ScrollPage>
  );
}
