import { useTranslation } from 'react-i18next';

import { vehicleName } from '../domain/catalog';

/**
 * Gives a catalog vehicle's `title`, the name that people know, and its `subtitle`: the factory code, the version
 * and any doubt about that name, or null.
 * @returns {(vehicle: object) => { title: string, subtitle: string | null }}
 */
export function useVehicleNames() {
  const { t } = useTranslation();
  return (vehicle) => {
    const { version, aliases } = vehicle;
    const others = aliases.map(({ name, confirmed }) =>
      t(confirmed ? 'names.soldAs' : 'names.possiblySoldAs', { name }),
    );
    if (version) others.unshift(t('names.version', { version }));
    return { title: vehicleName(vehicle), subtitle: others.join(' · ') || null };
  };
}
