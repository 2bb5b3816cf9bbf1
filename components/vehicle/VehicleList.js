import { useCallback } from 'react';

import { ListPage } from '../design-system';
import { VehicleRow } from './VehicleRow';

export function VehicleList({ vehicles, onPick, ...listProps }) {
  const renderItem = useCallback(({ item }) => <VehicleRow vehicle={item} onPick={onPick} />, [onPick]);
  return <ListPage data={vehicles} restartKey={vehicles} renderItem={renderItem} {...listProps} />;
}
