import { cityName } from '@lcs/client/format';
import { useSearch } from '@lcs/client/useSearch';
import { jobKind, jobSector, type JobKind, type JobSector } from '@lcs/contracts/api/jobs';
import { links } from '@lcs/contracts/links';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJobs } from '../../api/jobs/jobs';
import { FilterChips } from '../../components/common/Chips';
import { Stack } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { CityTabHeader } from '../../components/post/CityTabHeader';
import { useNoMatches } from '../../components/post/useNoMatches';
import { useBrowsedCity } from '../../context/session';
import { useOpenLink } from '../../hooks/useOpenLink';
import { JobRow } from './JobRow';

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const city = useBrowsedCity();
  const search = useSearch();
  const noMatches = useNoMatches();
  const [kind, setKind] = useState<JobKind>();
  const [sector, setSector] = useState<JobSector>();
  const kinds = jobKind.options.map((value) => ({ value, label: t(`jobs.kindFilters.${value}`) }));
  const sectors = jobSector.options.map((value) => ({ value, label: t(`jobs.sectors.${value}`) }));
  return (
    <ListScreen
      query={useJobs({ city, kind, sector, q: search.q })}
      renderItem={(job) => <JobRow job={job} />}
      add={{ label: t('jobs.post'), onPress: () => openLink(links.newJob()) }}
      empty={
        (search.q ?? kind ?? sector)
          ? noMatches
          : {
              icon: Briefcase,
              title: t('jobs.none', { city: cityName(city) }),
              help: t('jobs.noneHelp'),
            }
      }
      controls={
        <CityTabHeader
          title={t('home.sections.Jobs')}
          mine={{ label: t('jobs.mine'), path: links.myJobs() }}
          search={{ ...search, label: t('jobs.search') }}
        >
          <Stack gap="none">
            <FilterChips
              options={[{ value: undefined, label: t('common.all') }, ...kinds]}
              value={kind}
              onChange={setKind}
            />
            <FilterChips
              options={[{ value: undefined, label: t('jobs.allSectors') }, ...sectors]}
              value={sector}
              onChange={setSector}
            />
          </Stack>
        </CityTabHeader>
      }
    />
  );
}
