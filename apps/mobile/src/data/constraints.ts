import { sql } from 'drizzle-orm';
import { check, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Range } from '@/domain/limits';

export function checkRange(column: AnySQLiteColumn, { min, max }: Range) {
  return check(`${column.name}_range`, sql.raw(`"${column.name}" BETWEEN ${min} AND ${max}`));
}

export function checkLength(column: AnySQLiteColumn, { min, max }: Range) {
  return check(
    `${column.name}_length`,
    sql.raw(`length("${column.name}") BETWEEN ${min} AND ${max}`),
  );
}

export function checkNonNegative(column: AnySQLiteColumn) {
  return check(`${column.name}_non_negative`, sql.raw(`"${column.name}" >= 0`));
}

/** Restricts `column` to its `enum` values, which Drizzle enforces at compile time only. */
export function checkEnum(column: AnySQLiteColumn<{ enumValues: string[] }>) {
  const values = column.enumValues.map((value) => `'${value}'`).join(', ');
  return check(`${column.name}_enum`, sql.raw(`"${column.name}" IN (${values})`));
}
