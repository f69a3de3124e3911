export { LatestVideos } from './LatestVideos';
