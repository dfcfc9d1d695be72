export const SAMPLE_LINKS = { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy' };
