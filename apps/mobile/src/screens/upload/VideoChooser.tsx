import { errorText } from '@lcs/client/translations';
import { useMutation } from '@tanstack/react-query';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseVideo } from '../../api/upload/draft';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Placard } from '../../components/common/Placard';
import { Sheet } from '../../components/common/Sheet';
import { Screen } from '../../components/layout/Screen';
import { UploadProgress } from '../../components/media/UploadProgress';
import { videoPicker } from '../../services/video/picker';
import { ContentRules } from './ContentRules';

const ICONS = { camera: Video, library: Images };

export function VideoChooser(): ReactNode {
  const { t } = useTranslation();
  const [showsRules, setShowsRules] = useState(false);
  const choice = useMutation({ mutationFn: chooseVideo });
  return (
    <Screen title={t('upload.title')}>
      <UploadProgress />
      <Placard icon={Clapperboard} title={t('upload.invite')} help={t('upload.inviteHelp')} />
      <Banner tone="red" text={choice.error && errorText(choice.error)} />
      {videoPicker.sources.map((source, index) => (
        <Button
          key={source}
          kind={index === 0 ? 'primary' : 'secondary'}
          icon={ICONS[source]}
          label={t(`upload.sources.${source}`)}
          busy={choice.isPending && choice.variables === source}
          onPress={() => choice.mutate(source)}
        />
      ))}
      <Button kind="quiet" label={t('upload.rules.title')} onPress={() => setShowsRules(true)} />
      <Banner icon={MapPinOff} tone="grey" text={t('upload.noLocation')} />
      <Sheet
        visible={showsRules}
        title={t('upload.rules.title')}
        onClose={() => setShowsRules(false)}
      >
        <ContentRules />
      </Sheet>
    </Screen>
  );
}
