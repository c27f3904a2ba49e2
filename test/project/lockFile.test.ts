import { expect, test } from 'vitest';

import lockFile from '../../package-lock.json';

const BANNED_TERMS = {
  ads: 'ads? admob adsense advertising applovin ironsource unityads chartboost vungle inmobi fbads idfa',
  analytics:
    'analytics firebase amplitude mixpanel segment posthog sentry bugsnag datadog newrelic appcenter logrocket fullstory hotjar smartlook uxcam matomo gtag expo-insights',
  attribution:
    'attribution appsflyer adjust kochava singular fbsdk react-native-branch branch-sdk tracking-transparency',
  billing:
    'billing iap purchases revenuecat stripe braintree paypal adyen paddle adapty qonversion superwall',
};
const TERM_ALTERNATIVES = Object.values(BANNED_TERMS)
  .join(' ')
  .replaceAll(' ', '|');
const BANNED_NAME_PATTERN = new RegExp(`\\b(${TERM_ALTERNATIVES})\\b`);

/** An entry has a `name` when the package is installed under an alias. */
const findBannedPackages = packages =>
  Object.entries(packages)
    .map(
      ([location, entry]) =>
        entry.name ?? location.split('node_modules/').at(-1),
    )
    .filter(name => BANNED_NAME_PATTERN.test(name));

test('the lock file holds no ad, analytics, attribution or billing package', () => {
  expect(findBannedPackages(lockFile.packages)).toEqual([]);
});

test.each([
  'react-native-google-mobile-ads',
  '@react-native-firebase/analytics',
  '@sentry/react-native',
  'react-native-appsflyer',
  'react-native-iap',
  'stripe',
])('%s is detected as a nested dependency', name => {
  expect(
    findBannedPackages({ [`node_modules/expo/node_modules/${name}`]: {} }),
  ).toEqual([name]);
});

test('a package is detected under an alias', () => {
  expect(
    findBannedPackages({ 'node_modules/helper': { name: 'mixpanel' } }),
  ).toEqual(['mixpanel']);
});
