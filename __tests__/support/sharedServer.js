import {v4 as createId} from 'uuid';

import {connectToServer} from '../../dev/server/connectToServer';

/** The dev server of startSharedServers. Files use it concurrently, so tests take their accounts from `createEmail`. */
export const sharedServer = connectToServer(process.env.DEV_SERVER_URL);

export const createEmail = () => `${createId()}@example.com`;
