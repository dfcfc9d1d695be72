// Checks what can be checked of the native projects without Xcode or the Android SDK: autolinking, Codegen,
// and the files that the Xcode project refers to.
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';

import { APPLICATION_ID } from '@fineweight/core/membership/products';
import { exitWithMessage } from './prerequisites';

const MOBILE_DIRECTORY = path.resolve('packages/mobile');
const ANDROID_BILLING_MODULE = 'android/app/src/main/java/com/fineweight/app/billing/BillingModule.kt';
const IOS_BILLING_MODULE = 'ios/Fineweight/Billing/RCTNativeBilling.mm';
const XCODE_PROJECT = 'ios/Fineweight.xcodeproj/project.pbxproj';

interface AutolinkingConfig {
  project: { android: { applicationId: string } };
  dependencies: Record<string, { platforms: Record<string, unknown> } | undefined>;
}

const runCommand = execa({ cwd: MOBILE_DIRECTORY, preferLocal: true });

function readText(file: string): string {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, file), 'utf8');
}

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some((name) => name.endsWith('.podspec'));
}

function findAutolinkingErrors({ dependencies }: AutolinkingConfig): string[] {
  const manifest = JSON.parse(readText('package.json')) as { dependencies: Record<string, string> };
  const packageNames = Object.keys(manifest.dependencies).filter((name) => name !== 'react-native');
  return packageNames
    .filter(hasNativeCode)
    .flatMap((name) =>
      ['ios', 'android']
        .filter((platform) => !dependencies[name]?.platforms[platform])
        .map((platform) => `${name} is not autolinked on ${platform}.`),
    );
}

/** The server refuses receipts of any other application id. */
function findApplicationIdErrors({ project }: AutolinkingConfig): string[] {
  const bundleIds = findCaptures(readText(XCODE_PROJECT), /PRODUCT_BUNDLE_IDENTIFIER = (.+);/g);
  return [project.android.applicationId, ...bundleIds]
    .filter((id) => id !== APPLICATION_ID)
    .map((id) => `The application id ${id} differs from APPLICATION_ID (${APPLICATION_ID}).`);
}

function findXcodeReferenceErrors(): string[] {
  return findCaptures(readText(XCODE_PROJECT), /path = "?((?:Fineweight|\.\.)\/[^";]+)/g)
    .filter((file) => !existsSync(path.join(MOBILE_DIRECTORY, 'ios', file)))
    .map((file) => `The Xcode project refers to the missing file ${file}.`);
}

function findBillingErrors(codegenDirectory: string): string[] {
  const iosDirectory = path.join(codegenDirectory, 'build/generated/ios/ReactCodegen');
  const specHeader = readText(path.join(iosDirectory, 'FineweightSpec/FineweightSpec.h'));
  const [protocol = ''] = findCaptures(specHeader, /@protocol NativeBillingSpec(.+?)@end/gs);
  const methodNames = findCaptures(protocol, /- \(void\)(\w+):/g);
  if (methodNames.length === 0) return ['Codegen generated no methods for NativeBillingSpec.'];

  const expectedTexts = [
    { file: path.join(iosDirectory, 'RCTModuleProviders.mm'), text: '@"NativeBilling": @"RCTNativeBilling"' },
    ...methodNames.map((name) => ({ file: IOS_BILLING_MODULE, text: `- (void)${name}:` })),
    ...methodNames.map((name) => ({ file: ANDROID_BILLING_MODULE, text: `override fun ${name}(` })),
  ];
  return expectedTexts
    .filter(({ file, text }) => !readText(file).includes(text))
    .map(({ file, text }) => `${file} lacks "${text}".`);
}

async function findCodegenErrors(): Promise<string[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fineweight-codegen-'));
  try {
    await runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
    return findBillingErrors(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const config = JSON.parse((await runCommand('react-native', ['config'])).stdout) as AutolinkingConfig;
const errors = [
  ...findAutolinkingErrors(config),
  ...findApplicationIdErrors(config),
  ...findXcodeReferenceErrors(),
  ...(await findCodegenErrors()),
];
if (errors.length > 0) exitWithMessage(errors.join('\n'));
console.log(`${Object.keys(config.dependencies).length} libraries are autolinked, and Codegen succeeded.`);
