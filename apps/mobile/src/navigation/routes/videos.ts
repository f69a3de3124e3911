import { links } from '@lcs/contracts/links';
import { IntroductionScreen } from '../../screens/people/IntroductionScreen';
import { CreatorScreen } from '../../screens/videos/CreatorScreen';
import { EditVideoScreen } from '../../screens/videos/EditVideoScreen';
import { ExploreScreen } from '../../screens/videos/ExploreScreen';
import { FeedScreen, LinkedVideoScreen } from '../../screens/videos/FeedScreen';
import { LibraryScreen } from '../../screens/videos/LibraryScreen';
import { MyVideosScreen } from '../../screens/videos/MyVideosScreen';
import { VideoSettingsScreen } from '../../screens/videos/VideoSettingsScreen';

export const videosScreens = {
  VideoFeed: { screen: FeedScreen, linking: links.videos.pattern },
  ExploreVideos: { screen: ExploreScreen, linking: links.exploreVideos.pattern },
  MyVideos: { screen: MyVideosScreen, linking: links.myVideos.pattern },
  VideoLibrary: { screen: LibraryScreen, linking: links.videoLibrary.pattern },
  VideoSettings: { screen: VideoSettingsScreen, linking: links.videoSettings.pattern },
  EditVideo: { screen: EditVideoScreen, linking: links.editVideo.pattern },
  EditIntroduction: { screen: IntroductionScreen, linking: links.editIntroduction.pattern },
  LinkedVideo: { screen: LinkedVideoScreen, linking: links.video.pattern },
  Creator: { screen: CreatorScreen, linking: links.creator.pattern },
};
