import { CreatorScreen } from '../../screens/videos/CreatorScreen';
import { ExploreScreen } from '../../screens/videos/ExploreScreen';
import { FeedScreen, LinkedVideoScreen } from '../../screens/videos/FeedScreen';
import { MyVideosScreen } from '../../screens/videos/MyVideosScreen';

export const videosScreens = {
  VideoFeed: { screen: FeedScreen, linking: 'videos' },
  ExploreVideos: { screen: ExploreScreen, linking: 'videos/explore' },
  MyVideos: { screen: MyVideosScreen, linking: 'videos/mine' },
  LinkedVideo: { screen: LinkedVideoScreen, linking: 'videos/:id' },
  Creator: { screen: CreatorScreen, linking: 'creators/:id' },
};
