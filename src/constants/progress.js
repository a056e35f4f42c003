/** Progress covers today and the local days before it, this many in all. */
export const WINDOW_DAY_COUNT = 30;

export const MAX_DOMAIN_SCORE = 100;

export const NOT_PLAYED_LABEL = 'Not played yet';

/** The domains of `DOMAIN_IDS_BY_GAME_ID`, in display order. */
export const DOMAINS = {
  memory: {
    name: 'Memory',
    description: 'Remembering pictures and words you saw a moment ago.',
    accent: 'primary',
  },
  attention: {
    name: 'Attention',
    description: 'Watching closely and keeping track of what comes next.',
    accent: 'violet',
  },
  patterns: {
    name: 'Patterns',
    description: 'Noticing how shapes and colors are arranged.',
    accent: 'teal',
  },
  spatialReasoning: {
    name: 'Spatial reasoning',
    description: 'Picturing where things are, on a board or around your home.',
    accent: 'blue',
  },
  association: {
    name: 'Association',
    description: 'Linking things that go together, like a face and a name.',
    accent: 'rose',
  },
  executiveFunction: {
    name: 'Executive function',
    description: 'Thinking things over and deciding where each one belongs.',
    accent: 'amber',
  },
};

export const DOMAIN_IDS = Object.keys(DOMAINS);
