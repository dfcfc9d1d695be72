import { readdirSync, readFileSync } from 'node:fs';

const REPOSITORY_URL = new URL('../../../../', import.meta.url);
const SOURCE_DIRECTORIES = ['packages/core/src/', 'packages/functions/src/'];

/** The ways in which source code names a Firestore path. The first group of each is the path's literal. */
const SOURCE_PATH_PATTERNS = [
  /function get\w*Path\([^{]*\{\s*return [`']([^`']+)/g,
  /_(?:PATH|COLLECTION_ID) = [`']([^`']+)/g,
  /DocumentPath<.*> = [`']([^`']+)/g,
  /\bpath: [`']([^`']+)/g,
  /\b(?:doc|collection|getReference|readDocument)\([`']([^`']+)/g,
];

/** Literal path segments that are document ids. */
const DOCUMENT_IDS = ['preferences'];

function readText(path) {
  return readFileSync(new URL(path, REPOSITORY_URL), 'utf8');
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function findSourcePaths() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(new URL(directory, REPOSITORY_URL), { recursive: true })
      .filter((fileName) => /(?<!\.test)\.ts$/.test(fileName))
      .map((fileName) => readText(directory + fileName))
      .flatMap((source) => SOURCE_PATH_PATTERNS.flatMap((pattern) => findMatches(source, pattern))),
  );
}

function findRulePaths() {
  return findMatches(readText('firestore.rules'), /match (?!\/databases\/)(\S+)/g);
}

/** Returns the id of every collection that the source code or the security rules name. */
export function findCollectionIds() {
  const segments = [...findSourcePaths(), ...findRulePaths()].flatMap((path) => path.split('/'));
  return [...new Set(segments)].filter((segment) => /^[a-z]\w*$/i.test(segment) && !DOCUMENT_IDS.includes(segment));
}
