import { links } from '@lcs/contracts/links';
import { NewVideoScreen } from '../../screens/upload/NewVideoScreen';

export const uploadScreens = {
  NewVideo: { screen: NewVideoScreen, linking: links.newVideo.pattern },
};
