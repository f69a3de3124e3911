import { absoluteUrl } from '@lcs/client/connection';
import type { Video } from '@lcs/contracts/api/videos';
import { links, webPath } from '@lcs/contracts/links';
import { toastError } from '../../components/common/toasts';
import { shareText } from '../../services/share';

export function shareVideo({ id, caption }: Video): void {
  const link = absoluteUrl(webPath(links.video(id)));
  shareText(`${caption}\n${link}`.trim()).catch(toastError);
}
