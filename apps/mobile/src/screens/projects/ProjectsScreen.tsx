import { useSearch } from '@lcs/client/useSearch';
import { links } from '@lcs/contracts/links';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyProjects, useProjects } from '../../api/projects/projects';
import { Chip } from '../../components/common/Chips';
import { SearchBox } from '../../components/forms/TextField';
import { Row } from '../../components/layout/Stack';
import { ListScreen } from '../../components/list/ListScreen';
import { useNoMatches } from '../../components/post/useNoMatches';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ProjectRow } from './ProjectRow';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const search = useSearch();
  const noMatches = useNoMatches();
  return (
    <ListScreen
      title={t('home.sections.Projects')}
      query={useProjects({ q: search.q })}
      renderItem={(project) => <ProjectRow project={project} />}
      add={{ label: t('projects.propose'), onPress: () => openLink(links.newProject()) }}
      empty={
        search.q
          ? { ...noMatches, help: t('projects.noMatchHelp') }
          : { icon: Sprout, title: t('projects.none'), help: t('projects.noneHelp') }
      }
      controls={
        <>
          <SearchBox label={t('projects.search')} {...search} />
          <Row wrap>
            <Chip
              icon={ChartPie}
              label={t('projects.holdings')}
              onPress={() => openLink(links.holdings())}
            />
            <Chip
              icon={ClipboardList}
              label={t('projects.mine')}
              onPress={() => openLink(links.myProjects())}
            />
          </Row>
        </>
      }
    />
  );
}

export function MyProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <ListScreen
      title={t('projects.mine')}
      query={useMyProjects()}
      renderItem={(project) => <ProjectRow project={project} />}
      add={{ label: t('projects.propose'), onPress: () => openLink(links.newProject()) }}
      empty={{ icon: Sprout, title: t('projects.noneMine'), help: t('projects.noneHelp') }}
    />
  );
}
