// The SQLite bindings report a message and no result code.

export function isDiskFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}

export function isNoTransactionError(error: unknown): boolean {
  return String(error).includes('no transaction is active');
}
