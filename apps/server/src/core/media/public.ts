export { attachMedia, deleteMedia, discardUpload, setMediaPublic } from './attachments';
export {
  COVER_PREFIX,
  FRAMES_FILE,
  HIGH_VIDEO_FILE,
  LOW_VIDEO_FILE,
  MEDIA_FOLDER,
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
export { BACKUP_LOCK, removeIfDeleted, removeSpentFiles, retireMediaFile } from './removal';
export { mediaFiles, openMedia, readMedia, writeMedia } from './stored';
export { filesForStaff } from './staffAccess';
