import { is, SQL, sql } from 'drizzle-orm';

/** What each SQL type is given as. */
interface ArgumentTypes {
  uuid: string;
  'uuid[]': string[];
  text: string;
  date: string;
  integer: number;
  boolean: boolean;
  'timestamp with time zone': string;
  /** Already JSON text. */
  json: string;
  attendance: string;
}

type Signature = Record<string, keyof ArgumentTypes>;

export type ArgumentValue = ArgumentTypes[keyof ArgumentTypes] | null;

/** A function with its arguments, not yet run. `Value` tells plain arguments from subqueries. */
export interface SqlCall<Result, Value = ArgumentValue | SQL> {
  name: string;
  values: Value[];
  /** Only for the compiler. */
  result?: Result;
}

type Arguments<Of extends Signature, Extra> = {
  [Name in keyof Of]: ArgumentTypes[Of[Name]] | null | Extra;
};

export interface SqlFunction<Of extends Signature, Result> {
  (given: Arguments<Of, never>): SqlCall<Result, ArgumentValue>;
  (given: Arguments<Of, SQL>): SqlCall<Result>;
  sqlName: string;
  signature: Of;
}

/** Declares a function of backend/sql. A test holds each declaration to the database's own. */
export function sqlFunction<const Of extends Signature>(
  name: string,
  signature: Of,
): { gives<Result>(): SqlFunction<Of, Result> } {
  const names = Object.keys(signature);
  const call = (given: Record<string, unknown>): unknown => ({
    name,
    values: names.map((argument) => given[argument]),
  });
  return {
    gives: <Result>() =>
      Object.assign(call, { sqlName: name, signature }) as SqlFunction<Of, Result>,
  };
}

export function toSql<Result>({ name, values }: SqlCall<Result>): SQL<Result> {
  // Drizzle would spread a bare array into a list.
  const given = values.map((value) => (is(value, SQL) ? value : sql.param(value)));
  return sql<Result>`${sql.identifier(name)}(${sql.join(given, sql`, `)})`;
}
