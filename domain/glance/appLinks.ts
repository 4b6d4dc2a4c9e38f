import { compact, isEqual, kebabCase, zipObject } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '../core';
import { planKeySchema } from '../plans/records';
import { voteKeySchema, type VoteKey } from '../votes/records';

/**
 * The screens that a link opens, by route name. Their parameters are text, and make
 * the link's path in the order given here, so optional ones come last.
 */
const linkedScreens = {
  Vote: voteKeySchema,
  Group: z.object({ groupId: idSchema, tab: z.literal('chat') }),
  Plan: planKeySchema,
  Bill: z.object({ groupId: idSchema, splitId: idSchema }),
  AfterDinner: z.object({ visitId: idSchema }),
};

type Linked = typeof linkedScreens;

export type Destination = {
  [Name in keyof Linked]: { name: Name; params: z.infer<Linked[Name]> };
}[keyof Linked];

/** Opens the app wherever it was left. */
export const APP_LINK = 'tallyfork://open';

/** `tallyfork://open/vote/<groupId>/<voteId>` */
export function appLinkTo({ name, params }: Destination) {
  const given: Partial<Record<string, string>> = params;
  const path = Object.keys(linkedScreens[name].shape).map(key => given[key]);
  return [APP_LINK, kebabCase(name), ...compact(path)].join('/');
}

export function readAppLink(url: string) {
  for (const [name, schema] of Object.entries(linkedScreens)) {
    const start = `${APP_LINK}/${kebabCase(name)}/`;
    if (url.startsWith(start)) {
      const path = compact(url.slice(start.length).split('/'));
      const { data } = schema.safeParse(
        zipObject(Object.keys(schema.shape), path),
      );
      return data && ({ name, params: data } as Destination);
    }
  }
  return undefined;
}

/** Whether this is the screen that the link opens. */
export const leadsTo = (
  url: string,
  screen?: { name: string; params?: object },
) => isEqual(readAppLink(url), { name: screen?.name, params: screen?.params });

/** A vote on the link host, for a message, which can carry only a web address. */
export const votePath = ({ groupId, voteId }: VoteKey) =>
  `/v/${groupId}/${voteId}`;
