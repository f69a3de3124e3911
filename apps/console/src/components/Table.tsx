import { SECOND_MS } from '@lcs/contracts/rules/calendar';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowId } from './ActionDialog';
import { LoadMore, type Paging } from './LoadMore';
import type { Sheet } from './sheet';
import { Empty, Loaded, NothingWaiting, type Read } from './states';
import { TableBar } from './TableBar';
import type { WholeList } from './useList';
import type { Selection } from './useSelection';

/** Balances and sums raised change with no event for staff. */
export const REREAD_MS = 30 * SECOND_MS;

interface Props<Item> {
  /** From `useList`, it also has a count and a total, and can be exported. */
  query: Read<Item[]> & Paging & Partial<WholeList<Item>>;
  /** Each heading, and what a row shows under it. */
  columns: [heading: string, cell: (item: Item) => ReactNode][];
  actions?: (item: Item) => ReactNode;
  /** Without it, the list is a queue. */
  empty?: string;
  sheet?: Sheet<Item>;
  selection?: Selection;
  /** With `selection`, which rows can be ticked. */
  canSelect?: (item: Item) => boolean;
}

/** Ticks or clears all of these rows. */
function Tick({
  ids,
  selection,
  label,
}: {
  ids: string[];
  selection: Selection;
  label: string;
}): ReactNode {
  const isTicked = ids.every((id) => selection.ids.has(id));
  const others = [...selection.ids].filter((id) => !ids.includes(id));
  return (
    ids.length > 0 && (
      <label className="row check tick">
        <input
          type="checkbox"
          aria-label={label}
          checked={isTicked}
          onChange={() => selection.set(isTicked ? others : [...others, ...ids])}
        />
      </label>
    )
  );
}

function Rows<Item extends { id: string }>({
  items,
  columns,
  actions,
  selection,
  canSelect = () => true,
}: Props<Item> & { items: Item[] }): ReactNode {
  const { t } = useTranslation();
  const tick = (rows: Item[], label: string): ReactNode =>
    selection && (
      <Tick ids={rows.filter(canSelect).map(({ id }) => id)} selection={selection} label={label} />
    );
  return (
    <div className="card table" tabIndex={0}>
      <table>
        <thead>
          <tr>
            {selection && <td>{tick(items, t('common.selectAll'))}</td>}
            {columns.map(([heading]) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
            {actions && <th scope="col">{t('common.actions')}</th>}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={item.id}>
              <RowId value={item.id}>
                {selection && <td>{tick([item], t('common.select'))}</td>}
                {columns.map(([heading, cell]) => (
                  <td key={heading} data-heading={heading}>
                    <div>{cell(item)}</div>
                  </td>
                ))}
                {actions && (
                  <td className="actions">
                    <div className="row">{actions(item)}</div>
                  </td>
                )}
              </RowId>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A paged list, with its loading, empty and failed states. */
export function Table<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { query, empty, sheet } = props;
  const reread = useEffectEvent(() => void (document.hidden || query.refetch()));
  useEffect(() => {
    const timer = setInterval(() => reread(), REREAD_MS);
    return () => clearInterval(timer);
  }, []);
  const nothing = empty ? <Empty>{empty}</Empty> : <NothingWaiting />;
  return (
    <>
      <Loaded query={query}>
        {(items) =>
          items.length === 0 ? (
            nothing
          ) : (
            <>
              <TableBar list={query} sheet={sheet} />
              <Rows {...props} items={items} />
            </>
          )
        }
      </Loaded>
      <LoadMore query={query} />
    </>
  );
}
