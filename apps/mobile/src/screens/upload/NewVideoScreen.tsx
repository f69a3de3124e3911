import { links } from '@lcs/contracts/links';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostingBar } from '../../api/posts/usePostingBar';
import { useVideoDraft } from '../../api/upload/draft';
import { Button } from '../../components/common/Button';
import { PageTitle } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { PostingBarred } from '../../components/post/PostingBarred';
import { useOpenLink } from '../../hooks/useOpenLink';
import { ContentRules } from './ContentRules';
import { VideoChooser } from './VideoChooser';
import { VideoDetailsForm } from './VideoDetailsForm';

/** The rules once, then choosing a video, then its details. Leaving keeps the draft. */
export function NewVideoScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const bar = usePostingBar();
  const { video, hasReadRules } = useVideoDraft();

  if (bar) return <PostingBarred title={t('upload.title')} reason={bar} />;
  if (!hasReadRules) {
    const agree = (): void => useVideoDraft.setState({ hasReadRules: true });
    return (
      <Screen
        title={t('upload.title')}
        footer={<Button label={t('upload.rules.agree')} onPress={agree} />}
      >
        <PageTitle title={t('upload.rules.title')} caption={t('upload.rules.before')} />
        <ContentRules />
      </Screen>
    );
  }
  if (!video) return <VideoChooser />;
  const leave = (): void =>
    navigation.canGoBack() ? navigation.goBack() : openLink(links.myVideos());
  return <VideoDetailsForm key={video.name} video={video} onPosted={leave} />;
}
