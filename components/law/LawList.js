import { useTranslation } from 'react-i18next';

import { futureStartOf } from '../../domain/law/entries';
import { groupByTopic } from '../../domain/law/topics';
import { ListPage, SectionHeader } from '../design-system';
import { GuideRow, InfractionRow, RuleRow } from './LawRows';

const typeOf = (item) => item.table ?? 'topic';
const keyOf = (item) => `${typeOf(item)}/${item.id}`;

function withHeadings(entries) {
  const groups = groupByTopic(entries);
  return groups.length > 1 ? groups.flatMap((group) => [{ id: group.topic }, ...group.entries]) : entries;
}

function Item({ item: { id, table, row }, day, showKind }) {
  const { t } = useTranslation();
  const look = { standalone: true, showKind };
  if (table === 'rules') return <RuleRow rule={row} day={day} {...look} />;
  if (table === 'infractions')
    return <InfractionRow infraction={row} startsOn={futureStartOf(row, day)} {...look} />;
  if (table === 'guides') return <GuideRow guide={row} {...look} />;
  return <SectionHeader title={t(`law.topics.${id}`)} />;
}

/** Rules, infractions and guides: under the headings of their topics when `grouped`, else in the order given. */
export const LawList = ({ entries, grouped, showKind, day, ...listProps }) => (
  <ListPage
    data={grouped ? withHeadings(entries) : entries}
    keyExtractor={keyOf}
    getItemType={typeOf}
    renderItem={({ item }) => <Item item={item} day={day} showKind={showKind} />}
    {...listProps}
  />
);
