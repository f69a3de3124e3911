import { call } from '@lcs/client/call';
import type { Binding } from '@lcs/client/form';
import { cityName } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { lineRoutes, type PublicLine } from '@lcs/contracts/api/lines';
import { CITY_IDS } from '@lcs/contracts/rules/cities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton, EntryButton } from '../../components/ActionButton';
import { SelectField, TextField } from '../../components/fields';
import { Table } from '../../components/Table';
import { Written } from '../../components/text';
import { firstUnreadStop, lineForm, toValues } from './line.model';

function StopsField({ error, ...field }: Binding<string>): ReactNode {
  const { t } = useTranslation();
  const unread = error && firstUnreadStop(field.value);
  return (
    <TextField
      multiline
      label={t('mobility.stops')}
      hint={t('mobility.stopsHint')}
      error={unread ? `${t('mobility.unreadStop', { unread })} ${t('mobility.stopsHint')}` : error}
      {...field}
    />
  );
}

function EditLine({ line }: { line?: PublicLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <EntryButton
      name={line?.name}
      addLabel={t('mobility.addLine')}
      schema={lineForm}
      initial={toValues(line)}
      onSubmit={(body) =>
        line
          ? call(lineRoutes.change, { params: { id: line.id }, body })
          : call(lineRoutes.add, { body })
      }
    >
      {(form) => (
        <>
          <TextField label={t('common.name')} {...form.field('name')} />
          <SelectField
            label={t('common.city')}
            options={CITY_IDS.map((value) => ({ value, label: cityName(value) }))}
            {...form.field('city')}
          />
          <StopsField {...form.field('stops')} />
          <TextField
            label={t('mobility.departures')}
            multiline
            hint={t('mobility.departuresHint')}
            {...form.field('departures')}
          />
        </>
      )}
    </EntryButton>
  );
}

export function LinesPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <div>
        <EditLine />
      </div>
      <Table
        query={usePages(lineRoutes.list)}
        empty={t('mobility.noLines')}
        columns={[
          [t('common.name'), ({ name }) => <Written tone="strong">{name}</Written>],
          [t('common.city'), ({ city }) => cityName(city)],
          [
            t('mobility.stops'),
            ({ stops }) => <Written>{stops.map(({ name }) => name).join(' · ')}</Written>,
          ],
          [t('mobility.departures'), ({ departures }) => departures.join(' · ')],
        ]}
        actions={(line) => (
          <>
            <EditLine line={line} />
            <DeleteButton
              name={line.name}
              onSubmit={() => call(lineRoutes.remove, { params: { id: line.id } })}
            />
          </>
        )}
      />
    </>
  );
}
