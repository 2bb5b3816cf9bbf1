import { useTranslation } from 'react-i18next';

import { knownName } from '../domain/search/knownName';
import { useContent } from './useContent';

const NO_BRANDS = [];

/**
 * Gives a catalog vehicle's `title`, the name that people know, and its `subtitle`: the factory code, the version
 * and any doubt about that name, or null.
 * @returns {(vehicle: object) => { title: string, subtitle: string | null }}
 */
export function useVehicleNames() {
  const { t } = useTranslation();
  const brands = useContent()?.brands ?? NO_BRANDS;
  return (vehicle) => {
    const { title, factoryCodes, listedAs, unconfirmedName, version } = knownName(vehicle, brands);
    const details = [
      factoryCodes.length > 0 && t('names.factoryCode', { code: factoryCodes.join(', ') }),
      listedAs && t('names.listedAs', { name: listedAs }),
      version && t('names.version', { version }),
      unconfirmedName && t('names.possiblySoldAs', { name: unconfirmedName }),
    ];
    const line = details.filter(Boolean).join(' · ');
    return { title, subtitle: line ? line[0].toUpperCase() + line.slice(1) : null };
  };
}
