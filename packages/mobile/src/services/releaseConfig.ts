import { z } from 'zod';

const settingSchema = z.string().min(1);

const releaseConfigSchema = z.object({
  firebase: z.object({ apiKey: settingSchema, projectId: settingSchema, appId: settingSchema }),
  google: z.object({ webClientId: settingSchema, iosClientId: settingSchema }),
  links: z.object({ termsUrl: z.url(), privacyUrl: z.url() }),
});

export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

export function parseReleaseConfig(config: unknown): ReleaseConfig {
  const result = releaseConfigSchema.safeParse(config);
  if (result.success) return result.data;
  const settingNames = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new Error(
    `packages/mobile/release.config.json lacks valid values for ${settingNames}. See docs/deployment.md.`,
  );
}
