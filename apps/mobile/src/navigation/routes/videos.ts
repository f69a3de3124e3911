import { links } from '@lcs/contracts/links';
import { CreatorScreen } from '../../screens/videos/CreatorScreen';
import { ExploreScreen } from '../../screens/videos/ExploreScreen';
import { FeedScreen, LinkedVideoScreen } from '../../screens/videos/FeedScreen';
import { MyVideosScreen } from '../../screens/videos/MyVideosScreen';

export const videosScreens = {
  VideoFeed: { screen: FeedScreen, linking: links.videos.pattern },
  ExploreVideos: { screen: ExploreScreen, linking: links.exploreVideos.pattern },
  MyVideos: { screen: MyVideosScreen, linking: links.myVideos.pattern },
  LinkedVideo: { screen: LinkedVideoScreen, linking: links.video.pattern },
  Creator: { screen: CreatorScreen, linking: links.creator.pattern },
};
