import { personName } from '@lcs/client/format';
import { HISTORY_DAYS } from '@lcs/contracts/api/forYou';
import Eraser from 'lucide-react-native/icons/eraser';
import Signal from 'lucide-react-native/icons/signal';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useCellularSaver } from '../../api/videos/dataSaver';
import { clearHistory, unmuteCreator, useMutedCreators } from '../../api/videos/steering';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { RowGroup } from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import { toastError } from '../../components/common/toasts';
import { SectionTitle } from '../../components/layout/headers';
import { ListRow, RowCard, SwitchRow } from '../../components/list/ListRow';
import { ListScreen } from '../../components/list/ListScreen';
import { DataSaverRow } from './DataSaverRow';

export function VideoSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const savesOnCellular = useCellularSaver(({ isOn }) => isOn);

  async function askToClear(): Promise<void> {
    const question = {
      title: t('videos.settings.clearQuestion'),
      message: t('videos.settings.clearEffect'),
    };
    if (!(await confirm({ ...question, action: t('videos.settings.clearAction'), danger: true })))
      return;
    await clearHistory();
    toast.success(t('videos.settings.cleared'));
  }

  return (
    <ListScreen
      title={t('videos.settings.title')}
      query={useMutedCreators()}
      header={
        <>
          <RowGroup>
            <DataSaverRow />
            <SwitchRow
              icon={Signal}
              tone="blue"
              title={t('videos.settings.onCellular')}
              meta={t('videos.dataSaverHelp')}
              value={savesOnCellular}
              onChange={(isOn) => useCellularSaver.setState({ isOn })}
            />
            <ListRow
              icon={Eraser}
              tone="red"
              title={t('videos.settings.clear')}
              meta={t('videos.settings.clearHelp', { days: HISTORY_DAYS })}
              onPress={() => askToClear().catch(toastError)}
            />
          </RowGroup>
          <SectionTitle title={t('videos.settings.muted')} />
        </>
      }
      renderItem={(person) => (
        <RowCard
          leading={<Avatar name={personName(person)} photoUrl={person.photoUrl} />}
          title={personName(person)}
          trailing={
            <Button
              compact
              kind="secondary"
              label={t('videos.unmuteCreator')}
              onPress={() => unmuteCreator(person.id).catch(toastError)}
            />
          }
        />
      )}
      empty={{
        icon: UserMinus,
        title: t('videos.settings.noneMuted'),
        help: t('videos.settings.noneMutedHelp'),
      }}
    />
  );
}
