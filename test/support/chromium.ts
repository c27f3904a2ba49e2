import which from 'which';

const EXECUTABLE_NAMES = [
  // The headless shell draws no browser window, so a test takes a quarter less CPU time.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

// Playwright's own --disable-features list is replaced by this one, so the entries it needs are repeated.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // The address bar starts a renderer process for every browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

export const CHROMIUM_ARGS = [
  '--disable-gpu',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

/** Returns the path of CHROMIUM_PATH or, if that is unset, of the first Chromium on PATH. */
export const findChromium = () => {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Cannot find Chromium (tried ${candidates.join(', ')}). Set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
};
