import { metaLine } from '@lcs/client/format';
import type { PublicLine } from '@lcs/contracts/api/lines';
import Bus from 'lucide-react-native/icons/bus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLines } from '../../api/transport/trips';
import { Pill } from '../../components/common/Pill';
import { Sheet } from '../../components/common/Sheet';
import { Text } from '../../components/common/Text';
import { CitySwitch } from '../../components/forms/cityPickers';
import { Row } from '../../components/layout/Stack';
import { RowCard } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { PlaceMap } from '../../components/map/PlaceMap';
import { useBrowsedCity } from '../../context/session';

function LineRoute({ stops }: PublicLine): ReactNode {
  return (
    <>
      <PlaceMap
        joined
        around={stops}
        pins={stops.map((stop, index) => ({ ...stop, label: String(index + 1), tone: 'accent' }))}
      />
      {stops.map(({ name }, index) => (
        <Row key={index}>
          <Pill tone="accent" label={String(index + 1)} />
          <Text ink="strong" style={{ flex: 1 }}>
            {name}
          </Text>
        </Row>
      ))}
    </>
  );
}

export function PublicLinesScreen(): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<{ line?: PublicLine; isOpen: boolean }>({ isOpen: false });
  return (
    <>
      <ListScreen
        title={t('transport.lines')}
        query={useLines(useBrowsedCity())}
        controls={
          <Row>
            <CitySwitch />
          </Row>
        }
        empty={{ icon: Bus, title: t('transport.noLines'), help: t('transport.noLinesHelp') }}
        renderItem={(line) => (
          <RowCard
            icon={Bus}
            tone="amber"
            title={line.name}
            meta={metaLine(...line.stops.map(({ name }) => name))}
            onPress={() => setShown({ line, isOpen: true })}
          >
            <Row wrap gap="xs">
              {line.departures.map((time) => (
                <Pill key={time} tone="blue" label={time} />
              ))}
            </Row>
          </RowCard>
        )}
      />
      <Sheet
        title={shown.line?.name ?? ''}
        visible={shown.isOpen}
        onClose={() => setShown({ ...shown, isOpen: false })}
      >
        {shown.line && <LineRoute key={shown.line.id} {...shown.line} />}
      </Sheet>
    </>
  );
}
