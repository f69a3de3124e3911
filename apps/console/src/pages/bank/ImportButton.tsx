import { call } from '@lcs/client/call';
import type { Form } from '@lcs/client/form';
import { errorText } from '@lcs/client/translations';
import {
  COLUMN_ROLES,
  DATE_ORDERS,
  DECIMAL_MARKS,
  ENCODINGS,
  STATEMENT_LIMITS,
  statementFormat,
  statementRoutes,
  type ColumnRole,
  type StatementFormat,
  type StatementPreview,
} from '@lcs/contracts/api/statements';
import { id } from '@lcs/contracts/fields';
import type { ReplyOf } from '@lcs/contracts/route';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { FileUp } from 'lucide-react';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { SelectField } from '../../components/fields';
import { Banner } from '../../components/states';
import { PartnerField, useOnlyPartner } from '../funding/PartnerField';

interface Values {
  partnerId: string | undefined;
  file: File | undefined;
  /** Only what the operator has chosen here. The server adds what it remembers. */
  format: StatementFormat;
}

const SHOWN_ROWS = 7;
const schema = z.object({ partnerId: id, file: z.file(), format: statementFormat });

function send<R extends typeof statementRoutes.upload | typeof statementRoutes.preview>(
  route: R,
  { partnerId = '', file, format }: Values,
): Promise<ReplyOf<R>> {
  const data = new FormData();
  data.set('partnerId', partnerId);
  data.set('format', JSON.stringify(format));
  if (file) data.set('file', file);
  const request = { data, timeout: 2 * MINUTE_MS };
  return call(route as typeof statementRoutes.upload, {}, request) as Promise<ReplyOf<R>>;
}

function Mapping({
  preview: { rows, format: known },
  format,
  onChange,
}: {
  preview: StatementPreview;
  format: StatementFormat;
  onChange: (format: StatementFormat) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { columns = {}, encoding = ENCODINGS[0], dateOrder, decimalMark } = { ...known, ...format };
  const fromFile = { value: undefined, label: t('funding.bank.format.fromFile') };
  const roles = [
    { value: undefined, label: t('funding.bank.description') },
    ...COLUMN_ROLES.map((value) => ({ value, label: t(`funding.bank.format.roles.${value}`) })),
  ];
  const assign = (place: number, role: ColumnRole | undefined): void => {
    const others = Object.entries(columns).filter(([, taken]) => taken !== place);
    onChange({
      ...format,
      columns: { ...Object.fromEntries(others), ...(role && { [role]: place }) },
    });
  };
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  return (
    <>
      <div className="card preview" tabIndex={0}>
        {width === 0 && t('funding.bank.format.noRows')}
        {Array.from({ length: width }, (_, place) => (
          <div key={place}>
            <SelectField
              label={t('funding.bank.format.column', { number: place + 1 })}
              options={roles}
              value={COLUMN_ROLES.find((role) => columns[role] === place)}
              onChange={(role) => assign(place, role)}
            />
            {rows.slice(0, SHOWN_ROWS).map((cells, index) => (
              <bdi key={index}>{cells[place]}</bdi>
            ))}
          </div>
        ))}
      </div>
      <div className="row">
        <SelectField
          label={t('funding.bank.format.decimalMark')}
          options={[
            fromFile,
            ...DECIMAL_MARKS.map((value) => ({
              value,
              label: t(`funding.bank.format.${value === '.' ? 'point' : 'comma'}`),
            })),
          ]}
          value={decimalMark}
          onChange={(chosen) => onChange({ ...format, decimalMark: chosen })}
        />
        <SelectField
          label={t('funding.bank.format.dateOrder')}
          options={[
            fromFile,
            ...DATE_ORDERS.map((value) => ({ value, label: t(`funding.bank.format.${value}`) })),
          ]}
          value={dateOrder}
          onChange={(chosen) => onChange({ ...format, dateOrder: chosen })}
        />
        <SelectField
          label={t('funding.bank.format.encoding')}
          options={ENCODINGS.map((value) => ({ value, label: value.toUpperCase() }))}
          value={encoding}
          onChange={(chosen) => onChange({ ...format, encoding: chosen })}
        />
      </div>
      <p className="muted">{t('funding.bank.format.help')}</p>
    </>
  );
}

function ImportFields({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const fileId = useId();
  const { partnerId, file, format } = form.values;
  const { error } = form.field('file');
  const preview = useQuery({
    queryKey: ['statement preview', partnerId, file?.name, file?.lastModified, format.encoding],
    queryFn: () =>
      send(statementRoutes.preview, { partnerId, file, format: { encoding: format.encoding } }),
    enabled: Boolean(partnerId && file),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return (
    <>
      <PartnerField {...form.field('partnerId')} />
      <div className="field">
        <label htmlFor={fileId}>{t('funding.bank.statements.file')}</label>
        <input
          id={fileId}
          type="file"
          accept=".csv,.xlsx,.txt,.tsv"
          aria-invalid={Boolean(error)}
          aria-describedby={`${fileId}-note`}
          onChange={({ target }) => form.field('file').onChange(target.files?.[0])}
        />
        <small id={`${fileId}-note`} role={error && 'alert'}>
          {error ?? t('funding.bank.statements.fileHint', STATEMENT_LIMITS)}
        </small>
      </div>
      {preview.error && !form.error && <Banner tone="red">{errorText(preview.error)}</Banner>}
      {file && preview.data && (
        <Mapping preview={preview.data} format={format} onChange={form.field('format').onChange} />
      )}
    </>
  );
}

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const initial: Values = { partnerId: useOnlyPartner(), file: undefined, format: {} };
  return (
    <ActionButton
      route={statementRoutes.upload}
      icon={FileUp}
      label={t('funding.bank.statements.import')}
      schema={schema}
      initial={initial}
      onSubmit={async (values) => {
        navigate(`/statements/${(await send(statementRoutes.upload, values)).id}`);
        return t('funding.proposed');
      }}
    >
      {(form) => <ImportFields form={form} />}
    </ActionButton>
  );
}
