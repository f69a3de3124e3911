import { NewVideoScreen } from '../../screens/upload/NewVideoScreen';

export const uploadScreens = {
  NewVideo: { screen: NewVideoScreen, linking: 'videos/new' },
};
