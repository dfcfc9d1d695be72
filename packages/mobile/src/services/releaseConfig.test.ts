import { parseReleaseConfig } from './releaseConfig';

const CONFIG = {
  firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
  google: { webClientId: 'web', iosClientId: 'ios' },
  links: { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy' },
};

it('accepts a complete configuration', () => {
  expect(parseReleaseConfig(CONFIG)).toEqual(CONFIG);
});

it('names the file and each missing setting', () => {
  const config = { ...CONFIG, firebase: { ...CONFIG.firebase, apiKey: '', appId: '' } };
  expect(() => parseReleaseConfig(config)).toThrow(
    'release.config.json lacks valid values for firebase.apiKey, firebase.appId',
  );
});
