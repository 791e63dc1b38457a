import type {PgDatabase, PgQueryResultHKT} from 'drizzle-orm/pg-core';

/** Either database, or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Listener {
  onMessage: (payload: string) => void;
  onLost: () => void;
  /** Messages may have been missed while the connection was down. */
  onReconnect: () => void;
}

export interface Connection {
  db: Db;
  /** Use only `tx` inside: the embedded database has one connection, and would wait for ever. */
  transaction: <Result>(work: (tx: Db) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export interface Database extends Connection {
  /** Where it is, if opening it has just made it. */
  createdIn?: string;
  listen: (channel: string, listener: Listener) => Promise<void>;
  /** Housekeeping that this database does not do for itself. */
  maintain?: (stopping?: AbortSignal) => Promise<void>;
}
