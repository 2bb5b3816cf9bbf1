import { useTranslation } from 'react-i18next';

import { isCertified } from '../../domain/catalog';
import { filterFound, filteredFigures, hasFilters, NO_FILTERS } from '../../domain/search/filters';
import { isSharedName, mayRestOnReportedName, searchVehicles } from '../../domain/search/searchVehicles';
import { useContent } from '../../hooks/useContent';
import { NotListedButton } from '../answer/NotListedButton';
import { EmptyState, ListPage, Notice, SectionHeader, Stack } from '../design-system';
import { VehicleRow } from '../vehicle/VehicleRow';
import { ActiveFilters } from './ActiveFilters';
import { ResultCount } from './ResultCount';
import { RowFigures } from './RowFigures';

const NOT_LISTED = { id: 'notListed', type: 'notListed' };
const SIMILAR_HEADING = { id: 'similarHeading', type: 'similarHeading' };

// A certified model that may not be the user's is tagged "check the plate", as in a scan by name.
const BY_NAME_ONLY = { identity: 'nameOnly' };

const itemsOf = (type, rows, isUnsure = () => false) =>
  rows.map((row) => ({ id: `${type}:${row.id}`, type, row, isUnsure: isUnsure(row) }));
const typeOf = ({ type }) => type;

/**
 * The catalog's answer to a query: its matches, then "My scooter is not listed", then similar models.
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Above the count of results.
 * @param {import('react').ReactNode} [props.countAction] Beside that count.
 * @param {import('react').ReactNode} [props.emptyAction] Offered when there is no result at all.
 * @param {{ id: string }[]} [props.firstRows] The caller's own results, which `renderFirstRow` draws.
 */
export function VehicleResults({
  query,
  filters = NO_FILTERS,
  onPick,
  header,
  countAction,
  emptyAction,
  firstRows,
  renderFirstRow,
  offersNotListed = true,
  onNotListed,
}) {
  const { t } = useTranslation();
  const content = useContent();
  const found = filterFound(searchVehicles(content, query), filters, content);
  const figures = filteredFigures(filters);
  const { matches, listed, similar } = found;
  const hasQuery = query.trim() !== '';
  const hasResults = matches.length + listed.length + similar.length > 0;
  const notListed = offersNotListed && <NotListedButton onOpen={onNotListed} />;

  const items = [
    ...itemsOf('first', firstRows ?? []),
    ...itemsOf('vehicle', matches, (row) => isSharedName(found) || mayRestOnReportedName(row, query)),
    ...itemsOf('vehicle', listed),
    ...(offersNotListed && hasQuery && hasResults ? [NOT_LISTED] : []),
    ...(similar.length > 0 ? [SIMILAR_HEADING] : []),
    ...itemsOf('vehicle', similar, () => true),
  ];

  function renderItem({ item: { type, row, isUnsure } }) {
    if (type === 'first') return renderFirstRow(row);
    if (type === 'notListed') return notListed;
    if (type === 'similarHeading') return <SectionHeader title={t('search.similar')} />;
    return (
      <VehicleRow vehicle={row} label={isUnsure && isCertified(row) ? BY_NAME_ONLY : null} onPick={onPick}>
        {figures.length > 0 && <RowFigures vehicle={row} fields={figures} />}
      </VehicleRow>
    );
  }

  return (
    <ListPage
      data={items}
      restartKey={JSON.stringify([query, filters])}
      getItemType={typeOf}
      renderItem={renderItem}
      ListHeaderComponent={
        <Stack>
          {header}
          {hasFilters(filters) && <ActiveFilters filters={filters} offersClear={hasResults} />}
          {!firstRows?.length && (
            <ResultCount found={found} isAnnounced={hasQuery || hasFilters(filters)} action={countAction} />
          )}
          {isSharedName(found) && (
            <Notice tone="warning" title={t('search.sharedName')} text={t('search.sharedNameHint')} />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t('search.noMatch')}
          hint={hasQuery && t('search.noMatchHint')}
        >
          {hasQuery && notListed}
          {emptyAction}
        </EmptyState>
      }
    />
  );
}
