import { absoluteUrl } from '@lcs/client/connection';
import { videoRoutes, type Video } from '@lcs/contracts/api/videos';
import { fillPath } from '@lcs/contracts/route';
import { toastError } from '../../components/common/toasts';
import { shareText } from '../../services/share';

export function shareVideo({ id, caption }: Video): void {
  const link = absoluteUrl(fillPath(videoRoutes.shared.path, { id }));
  shareText(`${caption}\n${link}`.trim()).catch(toastError);
}
