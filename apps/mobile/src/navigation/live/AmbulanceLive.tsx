import { useServerEvent } from '@lcs/client/socket';
import { ambulanceUpdated } from '@lcs/contracts/api/ambulance';
import type { ReactNode } from 'react';
import { showRequest } from '../../api/ambulance/sos';

export function AmbulanceLive(): ReactNode {
  useServerEvent(ambulanceUpdated, showRequest);
  return null;
}
