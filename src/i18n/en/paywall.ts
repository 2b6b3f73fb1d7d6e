export const paywall = {
  title: 'Rosette Premium',
  tagline: 'The full story of every note',
  restore: 'Restore',
  limitReached: 'You’ve used today’s free scans. More arrive at {{time}}.',
  benefits: {
    scans: 'Up to {{limit}} scans a day',
    soldPrices: 'Recent sold prices',
    checks: 'Detailed security checks',
    catalog: 'Catalog number, grade and rarity',
  },
  plans: { annual: 'Annual', monthly: 'Monthly' },
  price: { annual: '{{price}} / yr', monthly: '{{price}} / mo' },
  trialLength: '{{days}}-day free trial',
  dailyLimit: '{{limit}} scans a day',
  saving: 'Save {{percent}}%',
  startTrial: 'Start {{days}}-day free trial',
  subscribe: 'Subscribe for {{price}}',
  currentPlan: 'Your current plan',
  terms: {
    trial:
      'No payment needed. Your trial ends on {{date}}, then you return to the free plan unless you subscribe.',
    checkout: 'You pay in your browser. The plan renews until you cancel it.',
  },
  checkoutUnavailable:
    'Subscriptions can’t be bought yet. Your album stays free to use.',
  outcomes: {
    success: 'Premium is on',
    canceled: 'Purchase canceled. You haven’t been charged.',
    pending:
      'We haven’t seen a payment yet. If you paid, tap Restore in a moment.',
    expired: 'That subscription has ended. Choose a plan to continue.',
  },
  restored: 'Premium restored',
  nothingToRestore: {
    title: 'No active plan found',
    message:
      'If you subscribed on another phone, your recovery email brings back both the plan and your album.',
    confirm: 'Use recovery email',
  },
} as const;
