import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queueMessage } from '../../api/chats/outbox';
import { Button, IconButton } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { PhotoField } from '../../components/media/PhotoField';

const MAX_PHOTOS_AT_ONCE = 4;

/** Shows the chosen photos before they are sent. */
export function PhotoButton({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [photos, setPhotos] = useState<string[]>([]);

  function send(): void {
    for (const photoUri of photos) queueMessage({ roomId, text: '', photoUri });
    setPhotos([]);
    setOpen(false);
  }

  return (
    <>
      <IconButton glyph={ImagePlus} label={t('chats.sendPhoto')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('chats.sendPhoto')} onClose={() => setOpen(false)}>
        <PhotoField
          keeps
          label={t('chats.photos')}
          hint={t('chats.photoHint')}
          limit={MAX_PHOTOS_AT_ONCE}
          value={photos}
          onChange={setPhotos}
        />
        <Button label={t('common.send')} disabled={photos.length === 0} onPress={send} />
      </Sheet>
    </>
  );
}
