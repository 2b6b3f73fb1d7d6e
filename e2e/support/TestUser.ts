import { randomBytes } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type { Category, Entitlement, SessionResponse } from '../../src/types';

/** The options of the development server's POST /dev/notes. */
export interface NoteSeed {
  catalogTypeId?: string;
  category?: Category;
  count?: number;
  valueLowUsd?: number;
  valueHighUsd?: number;
  serial?: string;
  year?: number;
  grade?: string;
  isStar?: boolean;
  matchLevel?: 'strong' | 'likely' | 'partial';
  pricePaidUsd?: number;
}

const REQUEST_TIMEOUT_MS = 150_000;

/** A new account, arranged through the API. */
export class TestUser {
  private constructor(
    private readonly request: APIRequestContext,
    readonly deviceSecret: string,
    readonly session: SessionResponse,
  ) {}

  static async create(request: APIRequestContext): Promise<TestUser> {
    const deviceSecret = randomBytes(32).toString('hex');
    const response = await request.post('/api/auth/session', {
      data: { deviceSecret },
    });
    await expect(response).toBeOK();
    return new TestUser(request, deviceSecret, await response.json());
  }

  /** Calls the API as this user and returns the JSON body, if there is one. */
  async callApi<Body = void>(
    method: string,
    path: string,
    data?: object,
  ): Promise<Body> {
    const response = await this.request.fetch(`/api${path}`, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.session.token}` },
      timeout: REQUEST_TIMEOUT_MS,
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? (undefined as Body) : response.json();
  }

  async setPlan(
    tier: Entitlement['tier'],
    status: Exclude<Entitlement['status'], 'none'> = 'active',
  ) {
    await this.callApi('PUT', '/dev/plan', { tier, status });
  }

  async setScansUsed(scansUsed: number) {
    await this.callApi('PUT', '/dev/usage', { scansUsed });
  }

  /** Returns the ids of the new notes. */
  async seedNotes(...notes: NoteSeed[]): Promise<string[]> {
    const { noteIds } = await this.callApi<{ noteIds: string[] }>(
      'POST',
      '/dev/notes',
      { notes },
    );
    return noteIds;
  }

  async getRecoveryCode(): Promise<string> {
    return (await this.callApi<{ code: string }>('GET', '/dev/recovery-code'))
      .code;
  }

  /** Links a random recovery email and returns it. */
  async linkRecoveryEmail(): Promise<string> {
    const email = `collector.${randomBytes(4).toString('hex')}@example.com`;
    await this.callApi('POST', '/account/recovery-code', { email });
    await this.callApi('PUT', '/account/recovery-email', {
      email,
      code: await this.getRecoveryCode(),
    });
    return email;
  }
}
