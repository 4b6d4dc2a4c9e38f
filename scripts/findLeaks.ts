import { relative } from 'node:path';
import { PROJECT_ID } from '../dev/addresses';
import { STAND_IN_KEY } from '../dev/google/world';
import { TEST_DOMAIN } from '../dev/seed/logins';
import { inProject } from '../dev/stack/folders';

export interface Bundle {
  runsOn: 'phone' | 'server';
  /** The files that went into it. */
  sources: string[];
  code: string;
}

const tooling = ['dev/', 'e2e/', 'bench/', 'scripts/'];

/** Names whatever a release bundle holds and must not. */
export function findLeaks(
  { runsOn, sources, code }: Bundle,
  googleKey?: string,
) {
  const folders = runsOn === 'phone' ? [...tooling, 'functions/'] : tooling;
  const texts = {
    'a test login': [TEST_DOMAIN],
    'the emulators’ project': [PROJECT_ID],
    'a Google key': [STAND_IN_KEY, googleKey],
  };
  return [
    ...sources
      .map(source => relative(inProject(), source))
      .filter(source => folders.some(folder => source.startsWith(folder))),
    ...Object.entries(texts)
      .filter(([, any]) => any.some(text => text && code.includes(text)))
      .map(([what]) => what),
  ];
}
