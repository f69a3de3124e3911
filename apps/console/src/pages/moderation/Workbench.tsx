import type { PagedQuery } from '@lcs/client/queries';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadMore } from '../../components/LoadMore';
import { Loaded, NothingWaiting } from '../../components/states';
import { useShortcut } from './useShortcut';

interface Waiting {
  id: string;
  revision: number;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  /** What the list holds, in a line above it. */
  heading?: ReactNode;
  /** Opened only when nothing else waits. */
  isForOthers?: (item: Item) => boolean;
  row: (item: Item) => ReactNode;
  /** Calls `goOn` once the item is dealt with. */
  children: (item: Item, goOn: () => void) => ReactNode;
}

/** A case that opens again after a decision is new work. */
export function turnOf({ id, revision }: Waiting): string {
  return `${id}:${revision}`;
}

function keepInSight(row: HTMLElement | null): void {
  const list = row?.parentElement;
  list?.scrollTo({ top: (row?.offsetTop ?? 0) - list.clientHeight / 3 });
}

/** A live list beside the open item, which stays put however the list changes. */
export function Workbench<Item extends Waiting>({
  query,
  heading,
  isForOthers,
  row,
  children,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Item>();
  const [finished, setFinished] = useState<string[]>([]);
  const items = (query.data ?? []).filter((item) => !finished.includes(turnOf(item)));
  const position = items.findIndex((item) => item.id === open?.id);
  const unread = items.filter((item) => !isForOthers?.(item));
  const first = unread[0] ?? items[0];
  if (!open && first) setOpen(first);

  useShortcut('j', () => setOpen(items[position + 1] ?? open));
  useShortcut('k', () => setOpen(items[position - 1] ?? open));

  // The next is the gravest that nobody else is reading, which may have arrived meanwhile.
  function goOn(item: Item): void {
    setFinished((before) => [...before, turnOf(item)]);
    setOpen((current) => (current === item ? undefined : current));
  }

  return (
    <div className="workbench">
      <div className="stack">
        {heading}
        <div className="stack cases">
          {items.map((item) => (
            <button
              key={item.id}
              ref={item.id === open?.id ? keepInSight : undefined}
              type="button"
              className="card"
              aria-current={item.id === open?.id}
              onClick={() => setOpen(item)}
            >
              {row(item)}
            </button>
          ))}
          <LoadMore query={query} />
        </div>
        {items.length > 1 && (
          <small className="row shortcuts">
            <kbd>J</kbd> {t('moderation.keys.next')} <kbd>K</kbd> {t('moderation.keys.previous')}
          </small>
        )}
      </div>
      <div className="stack" key={open && turnOf(open)}>
        <Loaded query={query}>
          {() => (open ? children(open, () => goOn(open)) : <NothingWaiting />)}
        </Loaded>
      </div>
    </div>
  );
}
