import { useNow } from '@lcs/client/useNow';
import { MINUTE_MS } from '@lcs/contracts/rules/calendar';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countsOn, STARTS_AGAIN_AT, useCounters } from '../../api/worship/counters';
import { ADHKAR_TIMES, adhkarTimeNamed } from '../../api/worship/reminders';
import { useAdhkar, type AdhkarTime } from '../../api/worship/scripture';
import { FilterChips } from '../../components/common/Chips';
import { Loaded } from '../../components/common/Loaded';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { DhikrCard } from './DhikrCard';
import { ReminderSettings } from './ReminderSettings';

const MORNING = { from: STARTS_AGAIN_AT.morning, until: 14 };

function timeNow(): AdhkarTime {
  const hour = new Date().getHours();
  return hour >= MORNING.from && hour < MORNING.until ? 'morning' : 'evening';
}

export function AdhkarScreen({
  route,
}: StaticScreenProps<{ time?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [timeOnOpening] = useState(timeNow);
  // Kept in the route, so that a reminder tapped while this is open changes it too.
  const time = adhkarTimeNamed(route.params?.time) ?? timeOnOpening;
  const query = useAdhkar();
  const counts = countsOn(time, new Date(useNow(MINUTE_MS)), useCounters());
  const cards = query.data?.[time].map((dhikr) => (
    <DhikrCard key={dhikr.id} time={time} dhikr={dhikr} done={counts[dhikr.id] ?? 0} />
  ));
  return (
    <Screen title={t('home.sections.Adhkar')}>
      <FilterChips
        options={ADHKAR_TIMES.map((value) => ({ value, label: t(`adhkar.${value}`) }))}
        value={time}
        onChange={(chosen) => navigation.navigate('Adhkar', { time: chosen })}
      />
      <ReminderSettings time={time} />
      <Text variant="caption">
        {t('adhkar.tapToCount')} {t(`adhkar.startsAgain.${time}`)}
      </Text>
      {/* Bundled, so being offline deserves no strip. */}
      {cards ?? (
        <Loaded query={query} skeleton={<RowsSkeleton count={3} />}>
          {() => null}
        </Loaded>
      )}
    </Screen>
  );
}
