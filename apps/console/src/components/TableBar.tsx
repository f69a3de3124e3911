import { formatMoney, metaLine } from '@lcs/client/format';
import { serverNow } from '@lcs/client/serverClock';
import { errorText } from '@lcs/client/translations';
import { libyanDay } from '@lcs/contracts/rules/calendar';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { Button } from './Button';
import { saveFile } from './saveFile';
import { csvOf, type Sheet } from './sheet';
import type { WholeList } from './useList';

/** The file is made in the browser's memory, fifty rows a call. */
const MAX_EXPORT_ROWS = 20_000;

interface Props<Item> {
  list: Partial<WholeList<Item>>;
  sheet?: Sheet<Item>;
}

/** Above a table: how many rows it has in all, their sum, and the button that exports them. */
export function TableBar<Item>({ list, sheet }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { total, totalAmount, pages } = list;
  const exporting = useMutation({
    async mutationFn(wanted: Sheet<Item>) {
      const tooLong = new RangeError(t('common.tooManyToExport', { limit: MAX_EXPORT_ROWS }));
      async function* limited(): AsyncIterable<Item[]> {
        let rows = 0;
        for await (const items of pages?.() ?? []) {
          rows += items.length;
          if (Math.max(rows, total ?? 0) > MAX_EXPORT_ROWS) throw tooLong;
          yield items;
        }
      }
      const name = `${wanted.name}-${libyanDay(new Date(serverNow()))}.csv`;
      saveFile(name, new Blob([await csvOf(wanted, limited())], { type: 'text/csv' }));
    },
    onError: (error) => toast.error(error instanceof RangeError ? error.message : errorText(error)),
  });
  if (total === undefined && !(sheet && pages)) return null;
  return (
    <div className="row spread">
      <strong>
        {metaLine(
          total !== undefined && t('common.rows', { count: total }),
          totalAmount !== undefined && `${t('common.total')} ${formatMoney(totalAmount)}`,
        )}
      </strong>
      {sheet && pages && (
        <Button
          kind="secondary"
          icon={Download}
          busy={exporting.isPending}
          onClick={() => exporting.mutate(sheet)}
        >
          {t('common.export')}
        </Button>
      )}
    </div>
  );
}
