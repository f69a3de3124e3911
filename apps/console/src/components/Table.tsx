import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadMore, type Paging } from './LoadMore';
import { Empty, Loaded, NothingWaiting, type Read } from './states';

interface Props<Item> {
  query: Read<Item[]> & Paging;
  /** Each heading, and what a row shows under it. */
  columns: [heading: string, cell: (item: Item) => ReactNode][];
  actions?: (item: Item) => ReactNode;
  /** Without it, the list is a queue. */
  empty?: string;
}

/** A paged list, with its loading, empty and failed states. */
export function Table<Item extends { id: string }>({
  query,
  columns,
  actions,
  empty,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const table = (items: Item[]): ReactNode => (
    <div className="card table" tabIndex={0}>
      <table>
        <thead>
          <tr>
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
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
  const nothing = empty ? <Empty>{empty}</Empty> : <NothingWaiting />;
  return (
    <>
      <Loaded query={query}>{(items) => (items.length > 0 ? table(items) : nothing)}</Loaded>
      <LoadMore query={query} />
    </>
  );
}
