export { attachMedia, deleteMedia, discardUpload, setMediaPublic } from './attachments';
export {
  FRAMES_FILE,
  HIGH_VIDEO_FILE,
  LOW_VIDEO_FILE,
  mediaFolder,
  mediaKey,
  PDF_FILE,
  PHOTO_FILE,
  POSTER_FILE,
  publicUrl,
  signedUrl,
  SOURCE_FILE,
  THUMBNAIL_FILE,
} from './files';
export { removeIfDeleted, removeSpentFiles, retireMediaFile } from './removal';
export { mediaFiles, openMedia, readMedia, writeMedia } from './stored';
