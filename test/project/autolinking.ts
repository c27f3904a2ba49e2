import { runMobileTool } from './commands';

const runAutolinking = async (command, platform) => {
  const { stdout } = await runMobileTool('expo-modules-autolinking', [
    command,
    '--json',
    `--platform=${platform}`,
  ]);
  return JSON.parse(stdout);
};

/** Returns the names of the React Native and Expo packages that a build for `platform` links. */
export const listLinkedPackages = async platform => {
  const { dependencies } = await runAutolinking(
    'react-native-config',
    platform,
  );
  const { modules } = await runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ];
};
