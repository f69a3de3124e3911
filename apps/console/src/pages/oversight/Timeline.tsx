import { formatWhen } from '@lcs/client/format';
import { inLanguage } from '@lcs/client/language';
import {
  TIMELINE_SECTIONS,
  userFileRoutes,
  type TimelineSection,
} from '@lcs/contracts/api/userFile';
import {
  ArrowLeftRight,
  Car,
  KeyRound,
  Scale,
  ShieldAlert,
  Siren,
  Smartphone,
  UserCog,
  type LucideIcon,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FactLines } from '../../components/facts';
import { FilterChips } from '../../components/fields';
import { LoadMore } from '../../components/LoadMore';
import { AnyStatusTag } from '../../components/Pill';
import { Empty, Loaded } from '../../components/states';
import { usePages } from '@lcs/client/queries';
import type { Tone } from '@lcs/client/tokens';

const MARKS: Record<TimelineSection, [LucideIcon, Tone]> = {
  money: [ArrowLeftRight, 'green'],
  sessions: [Smartphone, 'grey'],
  security: [KeyRound, 'amber'],
  disputes: [Scale, 'purple'],
  moderation: [ShieldAlert, 'purple'],
  driving: [Car, 'blue'],
  alerts: [Siren, 'red'],
  staff: [UserCog, 'accent'],
};

export function Timeline({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<TimelineSection>();
  const query = usePages(userFileRoutes.timeline, { params: { id }, query: { section } });
  return (
    <>
      <FilterChips
        value={section}
        onChange={setSection}
        options={[undefined, ...TIMELINE_SECTIONS].map((value) => ({
          value,
          label: value ? t(`oversight.timeline.sections.${value}`) : t('common.all'),
        }))}
      />
      <Loaded query={query}>
        {(events) =>
          events.length === 0 ? (
            <Empty>{t('oversight.timeline.none')}</Empty>
          ) : (
            <ol className="card timeline">
              {events.map((event) => {
                const [Icon, tone] = MARKS[event.section];
                return (
                  <li key={`${event.id}${event.title.en}`}>
                    <Icon size={20} style={{ color: `var(--${tone})` }} aria-hidden />
                    <div>
                      <div className="row">
                        <strong>{inLanguage(event.title)}</strong>
                        <AnyStatusTag status={event.status} />
                        <time className="muted">{formatWhen(event.createdAt)}</time>
                      </div>
                      <div className="row lines">
                        <FactLines facts={event.facts} />
                      </div>
                    </div>
                  </li>
                );
              })}
            </ol>
          )
        }
      </Loaded>
      <LoadMore query={query} />
    </>
  );
}
