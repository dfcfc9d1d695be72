// The release entry. Debug builds load dev/phone/index.ts instead.
import 'react-native-get-random-values';

import releaseConfig from './release.config.json';
import { registerApp } from './src/app/registerApp';
import { createReleaseServices } from './src/services/createReleaseServices';
import { parseReleaseConfig } from './src/services/releaseConfig';

registerApp(createReleaseServices(parseReleaseConfig(releaseConfig)));
