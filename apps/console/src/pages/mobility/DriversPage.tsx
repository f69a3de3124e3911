import { cityName } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import { usePages } from '@lcs/client/queries';
import { driverRoutes } from '@lcs/contracts/api/drivers';
import { VEHICLE_NAMES } from '@lcs/contracts/messages/mobility';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/fields';
import { UserWithPhone } from '../../components/people';
import { StatusTag } from '../../components/Pill';
import { Table } from '../../components/Table';
import { Code } from '../../components/text';

export function DriversPage(): ReactNode {
  const { t } = useTranslation();
  const [only, setOnly] = useState<'online'>();
  return (
    <>
      <FilterChips
        value={only}
        onChange={setOnly}
        options={[
          { value: undefined, label: t('common.all') },
          { value: 'online' as const, label: t('mobility.online') },
        ]}
      />
      <Table
        query={usePages(driverRoutes.all, { query: { only } })}
        empty={t('mobility.noDrivers')}
        columns={[
          [t('mobility.driver'), (driver) => <UserWithPhone person={driver} />],
          [t('common.city'), ({ city }) => city && cityName(city)],
          [t('mobility.plate'), ({ plate }) => <Code>{plate}</Code>],
          [t('mobility.vehicle'), ({ vehicleType }) => inLanguage(VEHICLE_NAMES[vehicleType])],
          [t('mobility.seats'), ({ seats }) => seats],
          [
            t('common.status'),
            ({ active, online }) => (
              <StatusTag
                status={active ? 'active' : 'inactive'}
                label={online ? t('mobility.online') : undefined}
              />
            ),
          ],
        ]}
      />
    </>
  );
}
