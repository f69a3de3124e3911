import type { Context } from '../../context';
import { verificationData } from './personalData';
import { addRequests } from './requests';
import { addReview } from './review';

export function verification(context: Context): void {
  addRequests(context);
  addReview(context);
  context.personalData.push(verificationData(context));
}
