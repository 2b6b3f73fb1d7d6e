import type { components, paths } from './api';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Album = Schemas['Album'];
export type Entitlement = Schemas['Entitlement'];
export type FxRate = Schemas['FxRate'];
export type Insights = Schemas['Insights'];
export type Money = Schemas['Money'];
export type Note = Schemas['Note'];
export type NotePage = Schemas['NotePage'];
export type NoteSummary = Schemas['NoteSummary'];
export type Plan = Schemas['Plan'];
export type PlanOffer = Schemas['PlanOffer'];
export type Scan = Schemas['Scan'];
export type SessionResponse = Schemas['Session'];
export type ValueRange = Schemas['ValueRange'];

export type Category = NoteSummary['category'];
export type PlanId = Plan['id'];
export type NoteQuery = NonNullable<
  paths['/notes']['get']['parameters']['query']
>;
export type NoteSort = NonNullable<NoteQuery['sort']>;
