import { absoluteUrl } from '@lcs/client/connection';
import type { Video } from '@lcs/contracts/api/videos';
import { toastError } from '../../components/common/toasts';
import { LINK_ROOT } from '../../navigation/linkRoot';
import { shareText } from '../../services/share';

export function shareVideo({ id, caption }: Video): void {
  const link = absoluteUrl(`/${LINK_ROOT}/videos/${id}`);
  shareText(`${caption}\n${link}`.trim()).catch(toastError);
}
