import type { AccessTokens } from './auth/accessTokens';
import type { Dependencies } from './Dependencies';
import type { Job } from './maintenance/scheduleJob';

/** What the routes of one server instance share. */
export interface ServerContext extends Dependencies {
  accessTokens: AccessTokens;
  pushJob: Job;
  cleanupJob: Job;
}
