import { useTranslation } from 'react-i18next';

import { figureSource } from '../../domain/catalog';
import { AppText } from '../design-system';
import { figureText } from '../vehicle/vehicleWording';

/** Some of a vehicle's figures in one line, those from a comparison site marked as unofficial. */
export function RowFigures({ vehicle, fields }) {
  const { t } = useTranslation();
  const figures = fields.map((field) => {
    const figure = figureText(t, field, vehicle[field]);
    const isUnofficial = figureSource(vehicle, field).trust === 'comparator';
    return isUnofficial ? `${figure} (${t('vehicle.unofficial')})` : figure;
  });
  return <AppText variant="secondary">{figures.join(' · ')}</AppText>;
}
