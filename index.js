import { registerApps } from './apps/registerApps';
import { createReleaseFirebaseLoader } from './src/native/createReleaseFirebaseLoader';

registerApps(createReleaseFirebaseLoader());
