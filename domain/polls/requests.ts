import { compact } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, textSchema, type Done } from '../core';
import { followUps } from './records';

export const POLL_QUESTION_LIMIT = 120;
const POLL_OPTION_LIMIT = 40;
export const POLL_OPTIONS = { min: 2, max: 6 };
export const POLL_MINUTES = { min: 10, max: 7 * 24 * 60 };

const plainly = (option: string) => option.toLowerCase().replace(/\s+/g, ' ');

/** Blank options are dropped. Each message points at its own field. */
const optionsSchema = z
  .array(textSchema(POLL_OPTION_LIMIT))
  .max(POLL_OPTIONS.max, `A poll has up to ${POLL_OPTIONS.max} options`)
  .superRefine((options, context) => {
    const complain = (index: number, message: string) =>
      context.addIssue({ code: 'custom', path: [index], message });
    options.map(plainly).forEach((option, index, all) => {
      if (option && all.indexOf(option) < index) {
        complain(index, 'That’s already an option');
      }
    });
    if (compact(options).length < POLL_OPTIONS.min) {
      complain([...options, ''].indexOf(''), 'Give at least two options');
    }
  })
  .transform(options => compact(options));

export const pollDraftSchema = z.object({
  question: textSchema(POLL_QUESTION_LIMIT, 'Ask a question'),
  options: optionsSchema,
  /** A length rather than a time, so that the server's clock sets the deadline. */
  minutes: z.number().int().min(POLL_MINUTES.min).max(POLL_MINUTES.max),
  followUp: z.enum(followUps),
});

export type PollDraft = z.input<typeof pollDraftSchema>;

// Short enough to leave room in the id of its follow-up.
const pollKeySchema = z.object({ groupId: idSchema, pollId: idSchema.max(64) });

export const pollRequests = {
  /** The phone makes the id, so a repeated request posts no second poll. */
  createPoll: pollKeySchema.extend(pollDraftSchema.shape),
  closePoll: pollKeySchema.extend({ onlyIfDue: z.boolean().optional() }),
  breakPollTie: pollKeySchema.extend({ option: z.number().int() }),
};

export interface PollReplies {
  createPoll: Done;
  closePoll: Done;
  breakPollTie: Done;
}

export const pollRefusals = {
  pollAlreadySent:
    'An earlier try reached the chat without your latest changes. Post again for a new poll, then close the first.',
  pollClosed: 'This poll has closed.',
  pollKeeperOnly: 'Only the person who asked can do that.',
  pollNotTied: 'That option isn’t tied for the win.',
  pollDecided: 'This poll already has its winner.',
};
