import { useServerEvent } from '@lcs/client/socket';
import { noticeArrived } from '@lcs/contracts/api/notices';
import { moderationMessages } from '@lcs/contracts/messages/moderation';
import { useEffect, type ReactNode } from 'react';
import { refreshDecisions } from '../../api/moderation/decisions';
import { closeReport } from '../../api/moderation/reportSheet';
import { ReportSheet } from '../../screens/moderation/ReportSheet';

export function ModerationLive(): ReactNode {
  useServerEvent(noticeArrived, ({ kind }) => {
    if (kind in moderationMessages.notices) void refreshDecisions();
  });
  // Otherwise the sheet would open again for whoever signs in next.
  useEffect(() => closeReport, []);
  return <ReportSheet />;
}
