// Builds the app and installs it on a phone: phone.ts <android|ios> [--dev] [options for `expo run`]
import { main, run } from './lib/shell';

const RELEASE = { android: ['--variant', 'release'], ios: ['--configuration', 'Release'] };

main(async () => {
  const [platform, ...options] = process.argv.slice(2);
  if (platform !== 'android' && platform !== 'ios') throw new Error('Name a platform: android or ios.');
  const isRelease = !options.includes('--dev');
  const env = { NODE_ENV: isRelease ? 'production' : 'development', EXPO_NO_TELEMETRY: '1' };
  const expo = (...args: string[]) => run(process.execPath, [require.resolve('expo/bin/cli'), ...args], env);

  // Always clean: the two kinds of build differ in their permissions, and a prebuild only adds.
  // Under NODE_ENV=production an install would remove the development packages.
  expo('prebuild', '--clean', '--no-install', '--platform', platform);
  expo(
    `run:${platform}`,
    ...(isRelease ? [...RELEASE[platform], '--no-bundler'] : []),
    ...(options.includes('--device') ? [] : ['--device']),
    ...options.filter((option) => option !== '--dev'),
  );
});
