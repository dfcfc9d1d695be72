import { setGlobalOptions } from 'firebase-functions/options';

// An idle instance takes about half of the default 256 MiB, and serves up to 80 requests at once.
setGlobalOptions({ memory: '512MiB' });
