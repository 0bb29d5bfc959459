import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

/** Sends requests such as `GET /units` under `basePath`, without the contract's route table. */
export function createPathClient(caller, basePath = '', headers = {}) {
  function send(request, body, extraHeaders = {}) {
    const [method, path = ''] = request.split(' ');
    return caller.sendRequest(method, `/api/v1${basePath}${path}`, {
      body,
      headers: { ...headers, ...extraHeaders },
    });
  }

  /** Resolves to the response body. */
  async function expectStatus(status, request, body, extraHeaders) {
    const response = await send(request, body, extraHeaders);
    expect(response.status, `${request}: ${response.body.detail}`).toBe(status);
    return response.body;
  }

  return {
    send,
    expectStatus,

    /** Expects 201, and then 200 with the stored record for the same `id`. */
    async createRecord(path, body) {
      const id = randomUUID();
      const record = await expectStatus(201, `POST ${path}`, { ...body, id });
      const storedRecord = await expectStatus(200, `POST ${path}`, { ...body, id });
      expect(storedRecord.id).toBe(id);
      expect(record).toMatchObject(storedRecord);
      return record;
    },

    async listItems(path) {
      const { items, nextCursor } = await expectStatus(200, `GET ${path}`);
      expect(nextCursor).toBeNull();
      return items;
    },
  };
}

export function createOrganizationClient(caller) {
  return {
    ...createPathClient(caller, `/organizations/${caller.organizationId}`),
    memberId: caller.memberId,
  };
}
