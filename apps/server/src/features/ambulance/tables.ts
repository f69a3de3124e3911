import type { AmbulanceRequest } from '@lcs/contracts/api/ambulance';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    ambulanceRequests: Omit<AmbulanceRequest, 'note' | 'createdAt'> & {
      note: Generated<string>;
      createdAt: Date;
    };
  }
}
