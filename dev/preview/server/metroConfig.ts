import path from 'node:path';

import {loadConfig, mergeConfig} from 'metro';

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

/** Returns the phone's Metro configuration, retargeted to the browser. */
export async function loadPreviewMetroConfig(port: number) {
  return mergeConfig(await loadConfig({cwd: PROJECT_ROOT}), {
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          {...context, preferNativePlatform: false},
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: {
      getModulesRunBeforeMainModule: () => [],
      getPolyfills: () => [],
    },
    server: {port},
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });
}
