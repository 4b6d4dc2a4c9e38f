export * from './OpenVoteCard';
export * from './useMyOpenVotes';
export * from './VotesTab';
