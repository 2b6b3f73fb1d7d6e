export const auth = {
  tagline: 'Know every banknote you hold.',
  signIn: 'Sign in',
  sessionExpired: 'You were signed out. Sign in to continue.',
  disclaimer: 'AI results are for reference only, not an appraisal.',
} as const;
