import type { Binding } from '@lcs/client/form';
import type { AppLink } from '@lcs/contracts/links';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Chip } from '../common/Chips';
import { Text } from '../common/Text';
import { CitySwitch } from '../forms/cityPickers';
import { SearchBox } from '../forms/TextField';
import { Row } from '../layout/Stack';

interface Props {
  title: string;
  /** Leads to the user's own posts. */
  mine: { label: string; path: AppLink };
  search: Binding<string> & { label: string };
  /** The filters. */
  children: ReactNode;
}

/** The top of a tab that browses one city. */
export function CityTabHeader({ title, mine, search, children }: Props): ReactNode {
  const openLink = useOpenLink();
  return (
    <>
      <Row spread wrap>
        <Text variant="title">{title}</Text>
        <Row wrap>
          <CitySwitch />
          <Chip icon={ClipboardList} label={mine.label} onPress={() => openLink(mine.path)} />
        </Row>
      </Row>
      <SearchBox {...search} />
      {children}
    </>
  );
}
