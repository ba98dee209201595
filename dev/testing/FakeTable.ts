import { type FakeRequest, type FakeResponse, type FakeServer } from './FakeServer';

interface Row {
  accountId: string | undefined;
  updatedAt: string;
  /** Null for a tombstone. */
  record: Record<string, unknown> | null;
}

/** Serves GET, PUT and DELETE for one kind of synced record, with last-write-wins. */
export class FakeTable {
  private readonly rows = new Map<string, Row>();

  constructor(server: FakeServer, path: string) {
    server.setHandler(`GET ${path}`, ({ accountId }) => ({ body: this.listRecords(accountId) }));
    server.setHandler(`PUT ${path}/*`, request =>
      this.writeRow(request, String(request.body.updatedAt), request.body),
    );
    server.setHandler(`DELETE ${path}/*`, request =>
      this.writeRow(request, String(request.params.updatedAt), null),
    );
  }

  listRecords(accountId: string | undefined = 'ingrid'): Record<string, unknown>[] {
    return [...this.rows.values()]
      .filter(row => row.accountId === accountId)
      .flatMap(row => (row.record ? [row.record] : []));
  }

  /** Stores `record` for the default account, as another phone would. */
  insertRecord(record: { id: string }, updatedAt = new Date().toISOString()): void {
    this.rows.set(record.id, {
      accountId: 'ingrid',
      updatedAt,
      record: { conflictCopies: [], ...record, updatedAt },
    });
  }

  removeRecord(id: string): void {
    this.rows.delete(id);
  }

  private writeRow(
    { accountId, path }: FakeRequest,
    updatedAt: string,
    fields: object | null,
  ): FakeResponse {
    const id = path.slice(path.lastIndexOf('/') + 1);
    const storedRow = this.rows.get(id);
    if (!storedRow || updatedAt > storedRow.updatedAt) {
      this.rows.set(id, {
        accountId,
        updatedAt,
        record: fields && { ...fields, id, conflictCopies: [] },
      });
    }
    const record = this.rows.get(id)?.record;
    return record ? { body: record } : { status: 204 };
  }
}
