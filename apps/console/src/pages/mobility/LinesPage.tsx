import { call } from '@lcs/client/call';
import { cityName } from '@lcs/client/format';
import { usePages } from '@lcs/client/queries';
import { lineRoutes, type PublicLine } from '@lcs/contracts/api/lines';
import { empty } from '@lcs/contracts/fields';
import { CITY_IDS } from '@lcs/contracts/rules/cities';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { SelectField, TextField } from '../../components/fields';
import { Table } from '../../components/Table';
import { lineForm, toValues } from './line.model';

function EditLine({ line }: { line?: PublicLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionButton
      kind={line ? 'secondary' : 'primary'}
      label={t(line ? 'common.edit' : 'mobility.addLine')}
      icon={line ? undefined : Plus}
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
          <TextField
            multiline
            label={t('mobility.stops')}
            hint={t('mobility.stopsHint')}
            {...form.field('stops')}
          />
          <TextField
            label={t('mobility.departures')}
            dir="ltr"
            placeholder="07:00, 08:30"
            {...form.field('departures')}
          />
        </>
      )}
    </ActionButton>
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
          [t('common.name'), ({ name }) => <strong>{name}</strong>],
          [t('common.city'), ({ city }) => cityName(city)],
          [t('mobility.stops'), ({ stops }) => stops.map(({ name }) => name).join(' · ')],
          [t('mobility.departures'), ({ departures }) => departures.join(' · ')],
        ]}
        actions={(line) => (
          <>
            <EditLine line={line} />
            <ActionButton
              kind="caution"
              label={t('common.delete')}
              summary={line.name}
              schema={empty}
              initial={{}}
              onSubmit={() => call(lineRoutes.remove, { params: { id: line.id } })}
            />
          </>
        )}
      />
    </>
  );
}
